import { TextInput } from 'react-native';
import App from '../../../App';
import { createPreviewAdapters } from '../adapters/createPreviewAdapters';
import { interceptNetwork } from '../device/networkInterception';
import { fetchDevResource } from '../shared/devApi';
import { renderRoot } from '../shared/renderRoot';
import './app.css';

export async function renderApp(): Promise<void> {
  // BottomSheetTextInput calls currentlyFocusedInput, which react-native-web has only under its former name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });

  const { publicUrl } = await fetchDevResource('config');
  interceptNetwork(window, publicUrl);
  renderRoot(<App device={createPreviewAdapters(publicUrl)} />);
}
