import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { DraftPhotoImage } from '../../../components/rollCall/DraftPhotoImage';
import { Reading } from '../../../components/rollCall/Reading';
import { Text } from '../../../components/Text';
import type { DraftPhoto } from '../../../domain/draft';
import { photoAccepted } from '../../../store/draftSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../theme/metrics';
import { StalePhotoNotice } from '../components/StalePhotoNotice';
import { UploadBadge } from '../components/UploadBadge';

function UploadFailureNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pendingUpload = useAppSelector(state => state.pendingUpload);
  const isUploading = useAppSelector(state => state.uploadProgress !== null);

  if (pendingUpload?.nextAttemptAtMs !== null || isUploading) return null;

  const { rollCallId, fileName, errorMessage } = pendingUpload;
  return (
    <Notice
      icon="cloud-alert-outline"
      tone="danger"
      message={errorMessage ?? t('upload.failedMessage')}
      action={{
        label: t('upload.retry'),
        onPress: () => dispatch(photoAccepted({ rollCallId, fileName })),
      }}
    />
  );
}

interface Props {
  photo: DraftPhoto;
  readingMgL: number | null;
  onRetake: () => void;
}

export function DetectorCard({
  photo,
  readingMgL,
  onRetake,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card style={styles.card}>
        <DraftPhotoImage fileName={photo.fileName} style={styles.thumbnail} />
        <View style={styles.reading}>
          <Text variant="secondary" color="textSecondary">
            {t('fields.reading')}
          </Text>
          <Reading readingMgL={readingMgL} />
          <UploadBadge />
        </View>
      </Card>
      <UploadFailureNotice />
      <StalePhotoNotice photo={photo} onRetake={onRetake} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: 88, height: 88 },
  reading: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
