import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import type { PermissionName } from '../../../device/DeviceAdapters';
import { getMissingPermissionKey } from '../getMissingPermissionKey';

interface Props {
  missingNames: readonly PermissionName[];
  onOpenSettings: () => void;
}

/** Explains a denied call permission before Send. */
export function PermissionNotice({
  missingNames,
  onOpenSettings,
}: Props): ReactElement {
  const { t } = useTranslation();
  const missingKey = getMissingPermissionKey(missingNames);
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
