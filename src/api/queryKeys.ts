/** A key that starts with another key is invalidated together with it. */
export const QUERY_KEYS = {
  driver: ['driver'],
  vehicles: ['vehicles'],
  currentTrip: ['currentTrip'],
  dailyDistances: ['dailyDistances'],
  driverRequests: ['driverRequests'],
  rollCall: ['rollCall'],
  rollCallLists: ['rollCallLists'],
  recentRollCalls: ['rollCallLists', 'recent'],
  history: ['rollCallLists', 'history'],
  recordPhoto: ['recordPhoto'],
} as const;
