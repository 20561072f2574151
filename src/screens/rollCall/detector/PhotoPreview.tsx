import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { DraftPhotoImage } from '../../../components/rollCall/DraftPhotoImage';
import { Row } from '../../../components/Row';
import type { DraftPhoto } from '../../../domain/draft';
import { RADII, SPACING } from '../../../theme/metrics';
import { StalePhotoNotice } from '../components/StalePhotoNotice';
import { UploadBadge } from '../components/UploadBadge';

interface Props {
  photo: DraftPhoto;
  onRetake: () => void;
  onUse: () => void;
}

export function PhotoPreview({ photo, onRetake, onUse }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.preview}>
        <DraftPhotoImage fileName={photo.fileName} style={styles.photo} />
        {photo.isAccepted && (
          <View style={styles.badge}>
            <UploadBadge />
          </View>
        )}
      </View>
      <StalePhotoNotice photo={photo} />
      <Row gap="md" isWrapping style={styles.actions}>
        <Button
          label={t('detector.retake')}
          icon="camera-retake-outline"
          variant="secondary"
          onPress={onRetake}
          style={styles.action}
        />
        {!photo.isAccepted && (
          <Button
            label={t('detector.use')}
            icon="check"
            onPress={onUse}
            style={styles.action}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, minHeight: 104 },
  photo: { flex: 1, borderRadius: RADII.card },
  badge: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.md,
    alignItems: 'flex-start',
  },
  actions: { rowGap: SPACING.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
