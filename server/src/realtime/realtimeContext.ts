import type { AppContext } from '../context.js';

export type RealtimeContext = Pick<
  AppContext,
  'config' | 'database' | 'clock' | 'logger'
>;
