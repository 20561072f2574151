import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import type { PermissionName } from '../../../device/DeviceAdapters';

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
