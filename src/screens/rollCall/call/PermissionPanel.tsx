import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { CameraDeniedIllustration } from '../../../components/illustrations/CameraDeniedIllustration';
import type { PermissionName } from '../../../device/DeviceAdapters';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getMissingPermissionKey } from '../getMissingPermissionKey';

interface Props {
  missingNames: readonly PermissionName[];
  onOpenSettings: () => void;
}

/** Explains a denied call permission where the video would be. */
export function PermissionPanel({
  missingNames,
  onOpenSettings,
}: Props): ReactElement {
  const { t } = useTranslation();
  const message = t(
    `permissions.call.${getMissingPermissionKey(missingNames)}`,
  );
  useAnnouncement(message);

  return (
    <View role="alert">
      <EmptyState
        illustration={<CameraDeniedIllustration />}
        title={t('permissions.callTitle')}
        message={message}
      >
        <Button
          label={t('permissions.openSettings')}
          icon="cog-outline"
          onPress={onOpenSettings}
        />
      </EmptyState>
    </View>
  );
}
