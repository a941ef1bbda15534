/** Xero gave no usable answer. A write may have landed all the same. */
export class XeroUnavailable extends Error {
  constructor(
    message: string,
    /** How long the whole organisation should be left alone. */
    readonly waitMs = 0,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'XeroUnavailable';
  }
}

/** The organisation's allowance of calls is used up, which is no fault of the request. */
export class XeroBusy extends XeroUnavailable {}

/** Xero understood the request and turned it down. The message is Xero's own reason. */
export class XeroRejection extends Error {
  override name = 'XeroRejection';
}

/** Only fresh consent will bring the connection back. The message is for the user. */
export class XeroConnectionLost extends Error {
  override name = 'XeroConnectionLost';
}

export const SIGN_IN_AGAIN = 'Xero needs you to sign in again.';
