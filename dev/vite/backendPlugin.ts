import type { ServerResponse } from 'node:http';
import type { Connect, Plugin } from 'vite';
import {
  API_PROXY_PATH,
  DEV_API_PATH,
  DOCUMENT_START_EVENT,
  type DevApiResponses,
} from '../preview/shared/devApi';
import type { Backend } from '../services/backend';

const DOCUMENT_START_SCRIPT_PATH = `${DEV_API_PATH}/document-start`;
const FORWARDED_HEADERS = [
  'content-type',
  'content-security-policy',
  'permissions-policy',
];

/** Serves the server's video page with one added script, which lets the embedding frame supply its media. */
async function sendVideoPage(
  serverUrl: string,
  response: ServerResponse,
): Promise<void> {
  const upstreamResponse = await fetch(`${serverUrl}/video/`);
  const html = await upstreamResponse.text();
  const headers = [...upstreamResponse.headers].filter(([name]) =>
    FORWARDED_HEADERS.includes(name),
  );
  response.writeHead(upstreamResponse.status, Object.fromEntries(headers));
  response.end(
    html.replace(
      '<head>',
      `<head><script src="${DOCUMENT_START_SCRIPT_PATH}"></script>`,
    ),
  );
}

/** Puts the API, its sockets, the video page and the dev API on the preview's origin. */
export function createBackendPlugin(
  { config, serverUrl, smtpServer }: Backend,
  officerTokens: string[],
): Plugin {
  const devApi: {
    [Name in keyof DevApiResponses]: () => DevApiResponses[Name];
  } = {
    config: () => ({ publicUrl: config.publicUrl }),
    inbox: () => smtpServer.listEmails(),
    officerTokens: () => officerTokens,
  };

  function addRoutes({ middlewares }: { middlewares: Connect.Server }): void {
    for (const [name, getBody] of Object.entries(devApi)) {
      middlewares.use(`${DEV_API_PATH}/${name}`, (_request, response) => {
        response.setHeader('Content-Type', 'application/json');
        response.end(JSON.stringify(getBody()));
      });
    }
    middlewares.use(DOCUMENT_START_SCRIPT_PATH, (_request, response) => {
      response.setHeader('Content-Type', 'text/javascript');
      response.end(
        `frameElement?.dispatchEvent(new Event('${DOCUMENT_START_EVENT}'));`,
      );
    });
    middlewares.use((request, response, next) => {
      if (request.url === '/video/') {
        sendVideoPage(serverUrl, response).catch(next);
      } else next();
    });
  }

  return {
    name: 'shirafu:backend',
    config: () => ({
      server: {
        proxy: {
          [`${API_PROXY_PATH}/`]: {
            target: serverUrl,
            ws: true,
            rewrite: path => path.slice(API_PROXY_PATH.length),
          },
          '/socket.io/': { target: serverUrl, ws: true },
          '/video/': serverUrl,
        },
      },
    }),
    configureServer: addRoutes,
    configurePreviewServer: addRoutes,
  };
}
