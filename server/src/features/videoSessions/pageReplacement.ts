import {
  endSocket,
  getLocalSockets,
  type PageAnnouncement,
  type VideoSocketNamespace,
} from './videoSocket.js';

/** Keeps only the newest page of each role in a call, whichever processes the pages connect to. */
export function registerPageReplacement(namespace: VideoSocketNamespace): void {
  function announcePage({
    rollCallId,
    role,
    joinedAtMs,
  }: PageAnnouncement): void {
    const page = { rollCallId, role, joinedAtMs };
    namespace.serverSideEmit('page_joined', page);
    handleAnnouncement(page);
  }

  function handleAnnouncement(page: PageAnnouncement): void {
    const roleSockets = getLocalSockets(namespace).filter(
      ({ data }) =>
        data.rollCallId === page.rollCallId && data.role === page.role,
    );
    for (const socket of roleSockets) {
      if (socket.data.joinedAtMs < page.joinedAtMs)
        endSocket(socket, 'replaced');
      // The announced page was offline while this one replaced it.
      if (socket.data.joinedAtMs > page.joinedAtMs) announcePage(socket.data);
    }
  }

  namespace.on('connection', socket => announcePage(socket.data));
  namespace.on('page_joined', handleAnnouncement);
}
