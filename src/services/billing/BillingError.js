/** reason is "cancelled", "pending" or "storeFailure". */
export class BillingError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = 'BillingError';
    this.reason = reason;
  }
}
