import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';

const ACTION_ICONS = {
  signOut: 'logout',
  leaveCompany: 'domain-remove',
} as const;

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { authService } = useServices();
  const askConfirmation = useConfirmation();
  const hasUnsentDraft = useAppSelector(
    state => state.draft?.isEdited === true,
  );

  async function handlePress(action: keyof typeof ACTION_ICONS): Promise<void> {
    const message = t(`settings.${action}.message`);
    const isConfirmed = await askConfirmation({
      icon: ACTION_ICONS[action],
      tone: action === 'leaveCompany' || hasUnsentDraft ? 'danger' : 'accent',
      title: t(`settings.${action}.title`),
      message: hasUnsentDraft
        ? `${t('settings.unsentDraftWarning')}\n${message}`
        : message,
      confirmLabel: t(`settings.${action}.label`),
    });
    if (isConfirmed) await authService[action]();
  }

  return (
    <ListCard>
      <ListRow
        icon={ACTION_ICONS.signOut}
        tone="neutral"
        title={t('settings.signOut.label')}
        onPress={() => handlePress('signOut')}
      />
      <ListRow
        icon={ACTION_ICONS.leaveCompany}
        tone="danger"
        title={t('settings.leaveCompany.label')}
        titleColor="danger"
        onPress={() => handlePress('leaveCompany')}
      />
    </ListCard>
  );
}
