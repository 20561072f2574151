import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { type DraftPhoto, isPhotoStale } from '../../../domain/draft';
import { useNow } from '../../../hooks/useNow';

interface Props {
  photo: DraftPhoto;
  onRetake?: () => void;
}

export function StalePhotoNotice({
  photo,
  onRetake,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useNow();

  if (!isPhotoStale(photo, nowMs)) return null;
  return (
    <Notice
      icon="clock-alert-outline"
      tone="warning"
      message={t('detector.stalePhoto')}
      action={onRetake && { label: t('detector.retake'), onPress: onRetake }}
    />
  );
}
