import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { getDueRollCallKind } from '../domain/duty';
import { useDuty } from '../hooks/useDuty';
import { useOpenRollCall } from '../hooks/useOpenRollCall';
import { useAppStore } from '../store/hooks';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { showTab } from './navigationRef';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Home: 'home-variant',
  History: 'clipboard-text-clock',
  Requests: 'message-text-clock',
  Settings: 'cog',
} as const;

interface TabProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Tab({ label, isSelected, onPress, children }: TabProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      // iOS has no trait for a tab, so VoiceOver would not announce it as a control.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {isSelected && (
        <View style={[styles.indicator, { backgroundColor: colors.accent }]} />
      )}
      {children}
      <Text
        variant="captionStrong"
        color={isSelected ? 'accent' : 'textSecondary'}
        maxFontSizeMultiplier={1.15}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The raised center tab. It starts or resumes whichever roll call is due. */
function RollCallTab(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { duty } = useDuty();
  const store = useAppStore();
  const openRollCall = useOpenRollCall();

  async function handlePress(): Promise<void> {
    if (!duty) return showTab('Home');
    await openRollCall(getDueRollCallKind(store.getState().draft, duty), duty);
  }

  return (
    <Tab label={t('tabs.RollCall')} isSelected={false} onPress={handlePress}>
      <View
        style={[
          styles.raisedIcon,
          { backgroundColor: colors.primary, borderColor: colors.surface },
        ]}
      >
        <Icon name="video-check" size={28} color="onPrimary" />
      </View>
    </Tab>
  );
}

interface Props {
  selectedTabName: string | undefined;
}

export function TabBar({ selectedTabName }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  function renderTab(tabName: keyof TabParamList): ReactElement {
    const isSelected = tabName === selectedTabName;
    const icon = TAB_ICONS[tabName];
    return (
      <Tab
        label={t(`tabs.${tabName}`)}
        isSelected={isSelected}
        onPress={() => showTab(tabName)}
      >
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={26}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
      </Tab>
    );
  }

  const barStyle = {
    paddingBottom: Math.max(insets.bottom, SPACING.xs),
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {renderTab('Home')}
      {renderTab('History')}
      <RollCallTab />
      {renderTab('Requests')}
      {renderTab('Settings')}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 1,
  },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 22,
    height: 3,
    borderRadius: RADII.pill,
  },
  raisedIcon: {
    width: 62,
    height: 62,
    marginTop: -SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: RADII.pill,
  },
});
