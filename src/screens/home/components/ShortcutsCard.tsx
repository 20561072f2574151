import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { IconTile, type TonedIcon } from '../../../components/IconTile';
import { DRIVER_REQUEST_TYPE_ICONS } from '../../../components/requests/driverRequestIcons';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { preventHyphenBreaks } from '../../../domain/text';
import { useFontScale } from '../../../hooks/useFontScale';
import { showTab } from '../../../navigation/navigationRef';
import { SPACING } from '../../../theme/metrics';

const MIN_SHORTCUT_WIDTH = 90;

interface ShortcutProps extends TonedIcon {
  label: string;
  onPress: () => void;
}

function Shortcut({
  label,
  onPress,
  ...tileProps
}: ShortcutProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.shortcut, { flexBasis: MIN_SHORTCUT_WIDTH * fontScale }]}
    >
      <IconTile {...tileProps} />
      <Text variant="secondaryStrong" align="center">
        {preventHyphenBreaks(label)}
      </Text>
    </Touchable>
  );
}

interface Props {
  isOnDuty: boolean;
}

export function ShortcutsCard({ isOnDuty }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      {isOnDuty && (
        <Shortcut
          {...DRIVER_REQUEST_TYPE_ICONS.return_change}
          label={t('home.changeReturnTime')}
          onPress={() => navigation.navigate('ReturnChange')}
        />
      )}
      <Shortcut
        {...DRIVER_REQUEST_TYPE_ICONS.out_of_hours}
        label={t(
          isOnDuty ? 'home.requestOutOfHours' : 'requests.newOutOfHours',
        )}
        onPress={() => navigation.navigate('OutOfHoursRequest')}
      />
      <Shortcut
        icon="history"
        tone="accent"
        label={t('tabs.History')}
        onPress={() => showTab('History')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
  },
});
