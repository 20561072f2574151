import { Portal } from '@gorhom/portal';
import {
  type ReactElement,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { TRANSITION_DURATION_MS } from '../theme/metrics';
import { SheetHostContext } from './SheetHostContext';
import { SheetPanel, type SheetProps } from './SheetPanel';

/** A modal bottom sheet. Its children render in SheetHost, outside any navigator or form context. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose } = props;
  const sheetId = useId();
  const registerOpenSheet = useContext(SheetHostContext);
  // Null once the closing animation has ended. Each opening gets a new key, which resets the content.
  const [panelKey, setPanelKey] = useState<number | null>(null);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) {
      const timer = setTimeout(() => setPanelKey(null), TRANSITION_DURATION_MS);
      return () => clearTimeout(timer);
    }

    Keyboard.dismiss();
    setPanelKey(key => (key ?? 0) + 1);
    const unregisterSheet = registerOpenSheet();
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleBackPress,
    );
    return () => {
      unregisterSheet();
      subscription.remove();
    };
  }, [isOpen, registerOpenSheet]);

  if (panelKey === null) return null;
  return (
    <Portal>
      {/* The host renders all sheets as one list, so the key must be unique among them. */}
      <SheetPanel key={`${sheetId}-${panelKey}`} {...props} />
    </Portal>
  );
}
