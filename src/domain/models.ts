import type { components } from '../api/generated/schema';

export { LIMITS } from '../api/generated/limits';

type Schemas = components['schemas'];

export type Company = Schemas['Company'];
export type CurrentTrip = Schemas['CurrentTrip'];
export type DailyDistance = Schemas['DailyDistance'];
export type Driver = Schemas['Driver'];
export type DriverRequest = Schemas['DriverRequest'];
export type DriverUpdate = Schemas['DriverUpdate'];
export type Health = Schemas['Health'];
export type NewDriverRequest = Schemas['NewDriverRequest'];
export type QueuePrecondition = Required<Schemas['QueuePrecondition']>;
export type RollCall = Schemas['RollCall'];
export type RollCallDraft = Schemas['RollCallDraft'];
export type Trip = Schemas['Trip'];
export type Vehicle = Schemas['Vehicle'];

export type CompanySummary = Pick<Company, 'code' | 'name'>;
export type Language = Driver['locale'];
export type OutOfHoursKind = NonNullable<DriverRequest['kind']>;
export type PhotoSource = NonNullable<RollCall['photoSource']>;
export type RollCallKind = RollCall['kind'];
