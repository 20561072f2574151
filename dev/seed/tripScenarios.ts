import { addMinutes } from '../../server/src/time';
import type { HistoryBuilder } from './HistoryBuilder';
import type {
  DriverRequestValues,
  NewRollCall,
  TripValues,
} from './recordRows';

/** Adds the records of one working day, given that day's ordinary trip. */
type TripScenario = (history: HistoryBuilder, trip: TripValues) => void;

type RequestOutcome = Pick<
  DriverRequestValues,
  'status' | 'reason' | 'response'
>;

function createDepartureScenario(
  departure: Partial<NewRollCall>,
): TripScenario {
  return (history, trip) => history.addTrip(trip, departure);
}

/** The first attempt fails, and the trip departs `delayMinutes` later. */
function createRetryScenario(
  delayMinutes: number,
  attempt: Partial<NewRollCall>,
): TripScenario {
  return (history, trip) => {
    const tripId = history.addTrip({
      ...trip,
      departedAt: addMinutes(trip.departedAt, delayMinutes),
    });
    history.addDeparture(tripId, trip, { ...attempt, departedAt: null });
  };
}

function createReturnChangeScenario(outcome: RequestOutcome): TripScenario {
  return (history, trip) => {
    const previousTime = trip.expectedReturnAt;
    const requestedTime = addMinutes(previousTime, 90);
    const extendedTrip = {
      ...trip,
      expectedReturnAt: requestedTime,
      returnedAt: addMinutes(requestedTime, -8),
    };
    const tripId = history.addTrip(
      outcome.status === 'accepted' ? extendedTrip : trip,
      { expectedReturnAt: previousTime },
    );
    history.addDriverRequest({
      ...outcome,
      type: 'return_change',
      tripId,
      previousTime,
      requestedTime,
      createdAt: addMinutes(previousTime, -104),
    });
  };
}

function createOutOfHoursScenario(outcome: RequestOutcome): TripScenario {
  return (history, trip) => {
    history.addTrip(trip);
    const isAccepted = outcome.status === 'accepted';
    const requestedTime = addMinutes(trip.expectedReturnAt, 270);
    const requestId = history.addDriverRequest({
      ...outcome,
      type: 'out_of_hours',
      kind: isAccepted ? 'other' : 'departure',
      requestedTime,
      createdAt: addMinutes(trip.expectedReturnAt, 42),
      completedAt: isAccepted ? addMinutes(requestedTime, 3) : null,
    });
    if (isAccepted) {
      history.addRollCall({
        kind: 'out_of_hours',
        requestId,
        queuedAt: addMinutes(requestedTime, 1),
      });
    }
  };
}

/** Keyed by trip index, where 0 is the latest trip. */
export const TRIP_SCENARIOS: Record<number, TripScenario> = {
  1: createReturnChangeScenario({
    status: 'accepted',
    reason: '首都高湾岸線が事故で渋滞しているため。',
    response: '了解しました。休憩を取りながら戻ってください。',
  }),
  2: createRetryScenario(6, {
    status: 'redo',
    officerComment: '検知器の表示が反射して読めません。撮り直してください。',
  }),
  3: createOutOfHoursScenario({
    status: 'accepted',
    reason: '夜間の緊急対応の待機に入るため。',
    response: '22時に対応します。',
  }),
  4: createRetryScenario(14, { cancelReason: 'queue_timeout' }),
  6: createRetryScenario(305, {
    status: 'rejected',
    readingMgL: 0.08,
    reviewFlags: ['positive_reading'],
    officerComment:
      'アルコールが検出されました。午前は内勤とし、午後に再測定してください。',
  }),
  8: createReturnChangeScenario({
    status: 'declined',
    reason: '追加の点検を依頼されたため。',
    response: '追加の点検は明日に回してください。',
  }),
  10: createRetryScenario(4, { cancelReason: 'driver' }),
  12: createDepartureScenario({
    fatigued: true,
    reviewFlags: ['health_check_failed'],
    note: '昨日の作業で少し疲れが残っています。',
    officerComment: '1時間ごとに休憩を取ってください。',
  }),
  15: createOutOfHoursScenario({
    status: 'withdrawn',
    reason: '閉店後の店舗で空調工事があるため。',
  }),
  19: createDepartureScenario({
    verificationMethod: 'phone',
    note: '地下駐車場のため電波が弱いです。',
  }),
  24: createOutOfHoursScenario({
    status: 'expired',
    reason: '漏水の連絡があり、夜間に出動する可能性があるため。',
  }),
  37: createReturnChangeScenario({
    status: 'accepted',
    reason: '部品の到着が遅れ、作業が延びているため。',
  }),
  52: createRetryScenario(21, {
    status: 'redo',
    readingMgL: 0.05,
    reviewFlags: ['positive_reading'],
    note: '直前に洗口液を使いました。',
    officerComment: '水でうがいをして、15分後にもう一度測定してください。',
  }),
  70: createDepartureScenario({
    officerComment:
      '午後から強い雨の予報です。車間距離を十分に取ってください。',
  }),
};
