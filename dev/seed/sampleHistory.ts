import {
  addDays,
  addMinutes,
  formatLocalDate,
  getStartOfDay,
} from '../../server/src/time';
import type { HistoryBuilder } from './HistoryBuilder';
import { TRIP_SCENARIOS } from './tripScenarios';

const TIME_ZONE = 'Asia/Tokyo';
const LAST_ODOMETER_KM = 12_000;
const DEPARTURE_MINUTE_OF_DAY = 8 * 60;
const EXPECTED_RETURN_MINUTE_OF_DAY = 17 * 60 + 30;
const WEEKEND_DAYS = [0, 6];

const DEFAULT_ROUTE = { waypoints: ['川崎倉庫', '鶴見'], distanceKm: 58 };
const ROUTES = [
  DEFAULT_ROUTE,
  { waypoints: ['川崎倉庫', '幕張', '船橋'], distanceKm: 132 },
  { waypoints: ['大井町', '五反田'], distanceKm: 31 },
  { waypoints: ['川崎倉庫', '新横浜', '港北'], distanceKm: 84 },
  DEFAULT_ROUTE,
  { waypoints: ['厚木工場', '小田原'], distanceKm: 168 },
  { waypoints: ['立川', '府中'], distanceKm: 96 },
];

/** Returns a repeatable, irregular integer from -amplitude to amplitude. */
function getVariation(tripIndex: number, amplitude: number): number {
  return Math.round(amplitude * Math.sin((tripIndex + 1) * amplitude));
}

/** Returns the start of each weekday among the `dayCount` days before today, latest first. */
function listPastWeekdays(now: Date, dayCount: number): Date[] {
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    formatLocalDate(addDays(now, -1 - dayIndex), TIME_ZONE),
  )
    .filter(date => !WEEKEND_DAYS.includes(new Date(date).getUTCDay()))
    .map(date => getStartOfDay(date, TIME_ZONE));
}

/** Adds a trip for each weekday up to yesterday. The latest one ends at LAST_ODOMETER_KM. */
export function addSampleHistory(
  history: HistoryBuilder,
  now: Date,
  dayCount: number,
): void {
  let endOdometerKm = LAST_ODOMETER_KM;

  listPastWeekdays(now, dayCount).forEach((startOfDay, tripIndex) => {
    const { waypoints, distanceKm } =
      ROUTES[tripIndex % ROUTES.length] ?? DEFAULT_ROUTE;
    const expectedReturnAt = addMinutes(
      startOfDay,
      EXPECTED_RETURN_MINUTE_OF_DAY,
    );
    const trip = {
      departedAt: addMinutes(
        startOfDay,
        DEPARTURE_MINUTE_OF_DAY + getVariation(tripIndex, 14),
      ),
      expectedReturnAt,
      returnedAt: addMinutes(
        expectedReturnAt,
        getVariation(tripIndex, 27) - 12,
      ),
      waypoints,
      startOdometerKm: endOdometerKm - distanceKm - getVariation(tripIndex, 8),
      endOdometerKm,
    };
    endOdometerKm = trip.startOdometerKm;

    const addScenario = TRIP_SCENARIOS[tripIndex];
    if (addScenario) addScenario(history, trip);
    else history.addTrip(trip);
  });

  history.confirmRollCalls(addDays(now, -1));
}
