import type { RollCallKind } from '../../domain/models';
import type { RollCallOutcome } from '../../domain/rollCalls';
import type { IconName } from '../Icon';
import type { TonedIcon } from '../IconTile';

export const ROLL_CALL_KIND_ICONS: Record<RollCallKind, IconName> = {
  departure: 'arrow-top-right',
  return: 'arrow-bottom-left',
  out_of_hours: 'weather-night',
};

export const ROLL_CALL_OUTCOME_ICONS: Record<RollCallOutcome, TonedIcon> = {
  draft: { icon: 'pencil-outline', tone: 'neutral' },
  queued: { icon: 'timer-sand', tone: 'accent' },
  in_session: { icon: 'video-outline', tone: 'accent' },
  approved: { icon: 'check-bold', tone: 'success' },
  rejected: { icon: 'close-thick', tone: 'danger' },
  redo: { icon: 'restore', tone: 'warning' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
  queue_timeout: { icon: 'timer-off-outline', tone: 'warning' },
  verdict_timeout: { icon: 'timer-off-outline', tone: 'warning' },
};
