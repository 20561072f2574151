import { useTranslation } from 'react-i18next';

import { useDriverQuery } from '../../../api/driver';
import { useAction } from '../../../hooks/useAction';
import { useConfirmation } from '../../../hooks/useConfirmation';
import {
  DETECTOR_JPEG_OPTIONS,
  saveDraftPhoto,
} from '../../../services/draftPhotos';
import { useServices } from '../../../services/ServicesContext';

/** Returns the function that picks the draft's photo from the gallery, or null if the company forbids it. */
export function useGalleryPicker(): (() => void) | null {
  const { t } = useTranslation();
  const services = useServices();
  const askConfirmation = useConfirmation();
  const isAllowed = useDriverQuery().data?.company.allowGalleryPhoto;
  const { gallery, permissions } = services.device;

  async function explainDenial(): Promise<void> {
    const shouldOpenSettings = await askConfirmation({
      icon: 'image-lock-outline',
      tone: 'accent',
      title: t('permissions.galleryTitle'),
      message: t('permissions.galleryMessage'),
      confirmLabel: t('permissions.openSettings'),
    });
    if (shouldOpenSettings) await permissions.openSettings();
  }

  const [pickPhoto] = useAction(async () => {
    const result = await gallery.pickPhoto(DETECTOR_JPEG_OPTIONS);
    if (result.status === 'permission_denied') await explainDenial();
    if (result.status !== 'picked') return;

    await saveDraftPhoto(services, {
      temporaryPath: result.temporaryPath,
      source: 'gallery',
      capturedAt: result.capturedAt ?? new Date(),
    });
    await gallery.deleteTemporaryFiles();
  });

  return isAllowed ? pickPhoto : null;
}
