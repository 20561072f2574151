import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAppSelector } from '../../../store/hooks';

/** The upload status of the draft's accepted photo. */
export function UploadBadge(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const pendingUpload = useAppSelector(state => state.pendingUpload);
  const percent = useAppSelector(state => state.uploadProgress);
  useAnnouncement(pendingUpload ? null : t('upload.done'));

  if (!pendingUpload) {
    return (
      <Badge
        icon="cloud-check-outline"
        tone="success"
        label={t('upload.done')}
      />
    );
  }
  if (percent === null && pendingUpload.nextAttemptAtMs === null) {
    return (
      <Badge
        icon="alert-circle-outline"
        tone="danger"
        label={t('upload.failed')}
      />
    );
  }
  if (!isOnline) {
    return (
      <Badge icon="cellphone-check" tone="warning" label={t('upload.saved')} />
    );
  }
  if (percent === null && pendingUpload.attempts > 0) {
    return <Badge icon="refresh" tone="warning" label={t('upload.retrying')} />;
  }
  return (
    <Badge
      icon="cloud-upload-outline"
      tone="accent"
      label={t('upload.uploading', { percent: percent ?? 0 })}
    />
  );
}
