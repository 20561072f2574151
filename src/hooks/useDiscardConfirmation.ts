import { useTranslation } from 'react-i18next';

import type { Draft } from '../domain/draft';
import { useConfirmation } from './useConfirmation';

export function useDiscardConfirmation(): (draft: Draft) => Promise<boolean> {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  return draft =>
    askConfirmation({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('draft.discardTitle'),
      message: t('draft.discardMessage', {
        rollCall: t(`rollCall.title.${draft.kind}`),
      }),
      confirmLabel: t('common.discard'),
    });
}
