import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRollCallQuery } from '../../api/rollCalls';
import { BottomInset } from '../../components/BottomInset';
import { QueryFallback } from '../../components/QueryFallback';
import { EntriesCard } from '../../components/rollCall/EntriesCard';
import { OfficerComment } from '../../components/rollCall/OfficerComment';
import { Reading } from '../../components/rollCall/Reading';
import { RollCallBadge } from '../../components/rollCall/RollCallBadge';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { RollCall } from '../../domain/models';
import { useFormatters } from '../../hooks/useFormatters';
import type { MainScreenProps } from '../../navigation/routes';
import { RADII, SPACING } from '../../theme/metrics';
import { RecordPhotoCard } from './components/RecordPhotoCard';
import { RecordTimeline } from './components/RecordTimeline';

/** A departure left at "Now" has no time of its own: the trip started at the approval. */
function getDepartedAt({
  kind,
  status,
  departedAt,
  decidedAt,
}: RollCall): string | null {
  return kind === 'departure' && status === 'approved'
    ? (departedAt ?? decidedAt)
    : departedAt;
}

function RollCallDetail({ rollCall }: { rollCall: RollCall }): ReactElement {
  const { t } = useTranslation();
  const { formatDateWithYear } = useFormatters();
  const { photoKey, expiresAt } = rollCall;

  return (
    <ScrollContent>
      {photoKey !== null && (
        <RecordPhotoCard photoKey={photoKey} expiresAt={expiresAt} />
      )}
      <OfficerComment rollCall={rollCall} />
      <EntriesCard
        entries={{ ...rollCall, departedAt: getDepartedAt(rollCall) }}
        header={
          <Row isSpread isWrapping style={styles.reading}>
            <Reading readingMgL={rollCall.readingMgL} />
            <RollCallBadge rollCall={rollCall} />
          </Row>
        }
      />
      <RecordTimeline rollCall={rollCall} />
      {expiresAt !== null && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('history.keptUntil', { day: formatDateWithYear(expiresAt) })}
        </Text>
      )}
      <BottomInset />
    </ScrollContent>
  );
}

const RECORD_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={220} borderRadius={RADII.card} />
    <SkeletonBlock height={340} borderRadius={RADII.card} />
  </Skeleton>
);

export function RollCallDetailScreen({
  route,
}: MainScreenProps<'RollCallDetail'>): ReactElement {
  const { t } = useTranslation();
  const rollCallQuery = useRollCallQuery(route.params.rollCallId);
  const rollCall = rollCallQuery.data;

  return (
    <Screen>
      <ScreenHeader title={rollCall && t(`rollCall.title.${rollCall.kind}`)} />
      {rollCall ? (
        <RollCallDetail rollCall={rollCall} />
      ) : (
        <QueryFallback queries={[rollCallQuery]} skeleton={RECORD_SKELETON} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  reading: { paddingVertical: SPACING.sm },
});
