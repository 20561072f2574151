/** The payload of a `changed` event. It carries no record data, so the client refetches. */
export interface ChangeEvent {
  resource: 'rollCall' | 'trip' | 'driverRequest';
  id: string;
}

export interface Change extends ChangeEvent {
  companyId: string;
  driverId: string;
}

export interface ChangePublisher {
  /**
   * Notifies the driver and the company's officers in every server process.
   * Call it after the transaction commits. Delivery is best effort and it never throws.
   */
  publishChange(change: Change): void;
}
