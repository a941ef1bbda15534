import { FORMAT } from '@stockbook/domain/model/format';
import { ApiError } from './api-error';

/** The format's number goes in the content type, which a server cannot overlook as it can a header. */
export const ROWS_TYPE = 'application/vnd.stockbook+json';

export const ROWS_CONTENT_TYPE = `${ROWS_TYPE}; format=${FORMAT}`;

export function serverTooOld(): ApiError {
  return new ApiError(
    'serverTooOld',
    'The server has not been updated for this version of the app yet. Your records are safe on this device.',
  );
}

/** Refuses a request of any other format, or of none. */
export function requireFormat(contentType = ''): void {
  const format = Number(/;\s*format="?(\d+)/i.exec(contentType)?.[1] ?? 0);
  if (format > FORMAT) throw serverTooOld();
  if (format < FORMAT) {
    throw new ApiError(
      'appTooOld',
      'Update the app to back up and restore. Your records are safe on this device.',
    );
  }
}
