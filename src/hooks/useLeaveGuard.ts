import { useNavigation, usePreventRemove } from '@react-navigation/native';

import type { Confirmation } from '../components/ConfirmContext';
import { useConfirmation } from './useConfirmation';

/** Asks before the screen is closed by its header, Android's Back or the iOS swipe. */
export function useLeaveGuard(
  isEnabled: boolean,
  confirmation: Confirmation,
): void {
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();

  usePreventRemove(isEnabled, async ({ data }) => {
    if (await askConfirmation(confirmation)) navigation.dispatch(data.action);
  });
}
