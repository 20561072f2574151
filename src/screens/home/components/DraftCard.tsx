import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { DraftPhotoImage } from '../../../components/rollCall/DraftPhotoImage';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { Draft } from '../../../domain/draft';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { draftDiscarded } from '../../../store/draftSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../theme/metrics';
import { REDUCED_FONT_SCALE } from '../../../theme/typography';

const THUMBNAIL_SIZE = 48;

interface Props {
  draft: Draft;
  onContinue: () => void;
}

export function DraftCard({ draft, onContinue }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isUploadPending = useAppSelector(state => state.pendingUpload !== null);
  const confirmDiscard = useDiscardConfirmation();

  async function handleDiscard(): Promise<void> {
    if (await confirmDiscard(draft)) dispatch(draftDiscarded());
  }

  return (
    <Card style={styles.card}>
      <Row gap="md">
        {draft.photo ? (
          <DraftPhotoImage
            fileName={draft.photo.fileName}
            style={styles.thumbnail}
          />
        ) : (
          <IconTile icon="pencil-outline" tone="accent" size={THUMBNAIL_SIZE} />
        )}
        <View style={styles.text}>
          <Text maxFontSizeMultiplier={REDUCED_FONT_SCALE} variant="bodyStrong">
            {t('draft.notSent', {
              rollCall: t(`rollCall.title.${draft.kind}`),
            })}
          </Text>
          <Text
            maxFontSizeMultiplier={REDUCED_FONT_SCALE}
            variant="secondary"
            color="textSecondary"
          >
            {t(
              isUploadPending && !isOnline
                ? 'draft.uploadsLater'
                : 'draft.saved',
            )}
          </Text>
        </View>
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label={t('common.discard')}
          onPress={handleDiscard}
          style={styles.discard}
        />
      </Row>
      <Button label={t(`draft.continue.${draft.kind}`)} onPress={onContinue} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  text: { flex: 1 },
  discard: { marginHorizontal: -SPACING.sm },
});
