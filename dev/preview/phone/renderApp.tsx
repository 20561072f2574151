import { TextInput } from 'react-native';
import { createPreviewAdapters } from '../adapters/createPreviewAdapters';
import { observeAccessibilityTree } from '../device/accessibilityTree';
import { emulateBackButton } from '../device/backButton';
import { deviceSettingsStore } from '../device/deviceStores';
import { applyFontScale } from '../device/fontScale';
import { interceptNetwork } from '../device/networkInterception';
import { fetchDevResource } from '../shared/devApi';
import { renderRoot } from '../shared/renderRoot';
import './app.css';

export async function renderApp(): Promise<void> {
  // BottomSheetTextInput calls currentlyFocusedInput, which react-native-web has only under its former name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  applyFontScale(deviceSettingsStore.getState().fontScale);
  observeAccessibilityTree();
  emulateBackButton();

  const { publicUrl } = await fetchDevResource('config');
  interceptNetwork(window, publicUrl);
  // socket.io keeps the WebSocket class that exists when it is imported.
  const { default: App } = await import('../../../App');
  renderRoot(<App device={createPreviewAdapters(publicUrl)} />);
}
