import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDriverQuery } from '../../api/driver';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TabBarInset } from '../../components/TabBarInset';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import type { Driver } from '../../domain/models';
import { SPACING } from '../../theme/metrics';
import { AccountSection } from './components/AccountSection';
import { AppSection } from './components/AppSection';
import { TripDefaultsSection } from './components/TripDefaultsSection';

function DriverCard({ driver }: { driver: Driver }): ReactElement {
  return (
    <Card style={styles.driver}>
      <Avatar name={driver.displayName} />
      <View style={styles.driverText}>
        <Text variant="bodyStrong">{driver.displayName}</Text>
        <Text variant="secondary" color="textSecondary">
          {driver.company.name}
        </Text>
      </View>
    </Card>
  );
}

/** The app and account sections need no server data, so a driver can always sign out. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { config } = useDevice();
  const driver = useDriverQuery().data;

  return (
    <Screen>
      <TabHeader title={t('tabs.Settings')} />
      <ScrollContent>
        {driver && <DriverCard driver={driver} />}
        {driver && <TripDefaultsSection driver={driver} />}
        <AppSection />
        <AccountSection />
        <Text variant="caption" color="textSecondary" align="center">
          {t('settings.version', { version: config.appVersion })}
        </Text>
        <TabBarInset />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  driver: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  driverText: { flex: 1 },
});
