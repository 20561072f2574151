import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ListCard } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { Quantity } from '../../../components/Quantity';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { Duty } from '../../../domain/duty';
import {
  calculateDistanceKm,
  formatKilometers,
  parseOdometer,
} from '../../../domain/odometer';
import { useFormatters } from '../../../hooks/useFormatters';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { OdometerInput } from './OdometerInput';
import { TimeField } from './TimeField';
import { useFormField } from './useFormField';

const MIN_SINGLE_LINE_WIDTH = 370;

interface DistancePanelProps {
  startOdometerKm: number;
  endOdometerKm: number | undefined;
}

function DistancePanel({
  startOdometerKm,
  endOdometerKm,
}: DistancePanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  // Wrapping by content would move the fields below while the driver types.
  const isStacked = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const hasDistance =
    endOdometerKm !== undefined && endOdometerKm >= startOdometerKm;
  const distanceText = hasDistance
    ? formatKilometers(calculateDistanceKm(startOdometerKm, endOdometerKm))
    : '—';

  return (
    <Row
      isSpread
      isWrapping
      style={[
        styles.panel,
        isStacked && styles.stackedPanel,
        { backgroundColor: colors.accentSurface },
      ]}
    >
      <Text variant="secondary" color="accent">
        {t('form.startedAt', { odometer: formatDistance(startOdometerKm) })}
      </Text>
      <Row accessible isWrapping style={styles.distance}>
        <Text variant="secondaryStrong" color="accent">
          {t('fields.distanceKm')}
        </Text>
        <Quantity
          value={distanceText}
          unit="km"
          variant="subtitle"
          color="accent"
        />
      </Row>
    </Row>
  );
}

interface Props {
  duty: Duty;
}

export function ReturnFields({
  duty: { onDutyTrip, nowMs },
}: Props): ReactElement {
  const { t } = useTranslation();
  const { value: text, error, onChange } = useFormField('odometerText');

  if (!onDutyTrip) {
    return (
      <Notice
        icon="information-outline"
        tone="warning"
        message={t('form.tripEnded')}
      />
    );
  }
  return (
    <ListCard>
      <TimeField name="returnedAt" nowMs={nowMs} />
      <View style={styles.odometer}>
        <OdometerInput
          label={t('fields.endOdometerKm')}
          textVariant="title"
          value={text}
          error={error}
          onChangeText={onChange}
        >
          <DistancePanel
            startOdometerKm={onDutyTrip.startOdometerKm}
            endOdometerKm={parseOdometer(text).value}
          />
        </OdometerInput>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  odometer: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  stackedPanel: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'flex-start',
  },
  panel: {
    alignItems: 'baseline',
    marginTop: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.input,
  },
  distance: { alignItems: 'baseline' },
});
