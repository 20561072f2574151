import { Call } from './call.js';
import { CallView } from './callView.js';
import { postToHost, subscribeToHostCommands } from './hostBridge.js';
import { parsePageParameters } from './pageParameters.js';

function startPage(): void {
  postToHost({ type: 'ready' });
  // A host that changes only the fragment, to open the next call, causes no page load.
  window.addEventListener('hashchange', () => {
    location.reload();
  });
  // pagehide ends the call, so a page restored from the back-forward cache must rejoin.
  window.addEventListener('pageshow', event => {
    if (event.persisted) location.reload();
  });

  const parameters = parsePageParameters(location.hash);
  if (!window.isSecureContext) {
    postToHost({ type: 'error', reason: 'insecure_context' });
    return;
  }
  if (!parameters.token) {
    postToHost({ type: 'error', reason: 'unauthorized' });
    return;
  }

  const call = new Call(parameters.token, new CallView(parameters));
  subscribeToHostCommands(command => {
    call.handleCommand(command);
  });
  window.addEventListener('pagehide', () => {
    call.close();
  });
  call.start();
}

startPage();
