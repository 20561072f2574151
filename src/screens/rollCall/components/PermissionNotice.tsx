import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { CameraDeniedIllustration } from '../../../components/illustrations/CameraDeniedIllustration';
import { Notice } from '../../../components/Notice';
import type { PermissionName } from '../../../device/DeviceAdapters';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

interface Props {
  missingNames: readonly PermissionName[];
  onOpenSettings: () => void;
}

function getMissingKey(
  missingNames: readonly PermissionName[],
): 'camera' | 'microphone' | 'both' {
  if (missingNames.length !== 1) return 'both';
  return missingNames.includes('camera') ? 'camera' : 'microphone';
}

/** Explains a denied call permission before Send. */
export function PermissionNotice({
  missingNames,
  onOpenSettings,
}: Props): ReactElement {
  const { t } = useTranslation();
  const missingKey = getMissingKey(missingNames);
  return (
    <Notice
      icon={
        missingKey === 'microphone' ? 'microphone-off' : 'video-off-outline'
      }
      tone="danger"
      message={t(`permissions.call.${missingKey}`)}
      action={{ label: t('permissions.openSettings'), onPress: onOpenSettings }}
    />
  );
}

/** Explains a denied call permission where the video would be. */
export function PermissionPanel({
  missingNames,
  onOpenSettings,
}: Props): ReactElement {
  const { t } = useTranslation();
  const message = t(`permissions.call.${getMissingKey(missingNames)}`);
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
