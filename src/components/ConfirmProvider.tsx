import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Button } from './Button';
import {
  ConfirmContext,
  type PendingConfirmation,
  type ShowConfirmation,
} from './ConfirmContext';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  children: ReactNode;
}

export function ConfirmProvider({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // The last confirmation stays rendered during the closing animation.
  const [confirmation, setConfirmation] = useState<PendingConfirmation>();

  const showConfirmation = useCallback<ShowConfirmation>(nextConfirmation => {
    setIsOpen(nextConfirmation !== null);
    if (nextConfirmation) setConfirmation(nextConfirmation);
  }, []);

  return (
    <ConfirmContext value={showConfirmation}>
      {children}
      {confirmation && (
        <Sheet
          key={confirmation.title}
          isOpen={isOpen}
          onClose={() => confirmation.resolveAnswer(false)}
          title={confirmation.title}
          illustration={
            <IconTile
              icon={confirmation.icon}
              tone={confirmation.tone}
              size={64}
              isRound
            />
          }
        >
          <Text color="textSecondary" align="center" style={styles.message}>
            {confirmation.message}
          </Text>
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.tone === 'danger' ? 'destructive' : 'primary'}
            onPress={() => confirmation.resolveAnswer(true)}
          />
          <Button
            label={confirmation.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => confirmation.resolveAnswer(false)}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.sm },
});
