import { DRAFT_STEPS, type DraftStep } from '../domain/draft';
import { navigationRef } from './navigationRef';
import type { MainParamList } from './routes';

interface RollCallRoute {
  key: string;
  name: keyof MainParamList;
  params?: object;
}

/** In the order of DRAFT_STEPS. */
const DRAFT_ROUTE_NAMES = [
  'RollCallForm',
  'DetectorPhoto',
  'RollCallReview',
] as const;

const ROLL_CALL_ROUTE_NAMES: string[] = [...DRAFT_ROUTE_NAMES, 'Call'];

/** Replaces the stack's roll-call screens. A screen whose key is unchanged keeps its state. */
function replaceRollCallRoutes(rollCallRoutes: RollCallRoute[]): void {
  const state = navigationRef.getRootState();
  if (!state) return;

  const otherRoutes = state.routes.filter(
    route => !ROLL_CALL_ROUTE_NAMES.includes(route.name),
  );
  const routes = [...otherRoutes, ...rollCallRoutes];
  navigationRef.resetRoot({ ...state, routes, index: routes.length - 1 });
}

/** Shows `step` with the earlier steps beneath it, so Back returns to each of them. */
export function showDraftStep(step: DraftStep): void {
  const routeNames = DRAFT_ROUTE_NAMES.slice(0, DRAFT_STEPS.indexOf(step) + 1);
  replaceRollCallRoutes(
    routeNames.map(name => ({ key: `${name}-${Date.now()}`, name })),
  );
}

/** Removes the draft's screens, so Back never leads into a sent form. */
export function showCall(rollCallId: string): void {
  replaceRollCallRoutes([
    { key: `Call-${rollCallId}`, name: 'Call', params: { rollCallId } },
  ]);
}
