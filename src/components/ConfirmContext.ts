import { createContext } from 'react';

import type { TonedIcon } from './IconTile';

export interface Confirmation extends TonedIcon {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

export interface PendingConfirmation extends Confirmation {
  resolveAnswer: (isConfirmed: boolean) => void;
}

export type ShowConfirmation = (
  confirmation: PendingConfirmation | null,
) => void;

export const ConfirmContext = createContext<ShowConfirmation>(() => {});
