import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { CameraDeniedIllustration } from '../../../components/illustrations/CameraDeniedIllustration';
import { useGalleryPicker } from './useGalleryPicker';

interface Props {
  onOpenSettings: () => void;
}

export function CameraDenied({ onOpenSettings }: Props): ReactElement {
  const { t } = useTranslation();
  const pickGalleryPhoto = useGalleryPicker();

  return (
    <EmptyState
      illustration={<CameraDeniedIllustration />}
      title={t('permissions.cameraTitle')}
      message={t('permissions.cameraMessage')}
    >
      <Button
        label={t('permissions.openSettings')}
        icon="cog-outline"
        onPress={onOpenSettings}
      />
      {pickGalleryPhoto && (
        <Button
          label={t('detector.gallery')}
          icon="image-outline"
          variant="secondary"
          onPress={pickGalleryPhoto}
        />
      )}
    </EmptyState>
  );
}
