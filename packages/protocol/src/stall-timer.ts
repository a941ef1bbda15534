import { ApiError } from './api-error';

export interface StallTimer {
  signal: AbortSignal;
  /** Something has arrived, so the wait starts again. */
  reset: () => void;
}

/** Gives `work` up once nothing has arrived for `timeoutMs`, however long it has taken so far. */
export async function unlessStalled<Result>(
  timeoutMs: number,
  cancel: AbortSignal | undefined,
  work: (timer: StallTimer) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, timeoutMs);
  const reset = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abort, timeoutMs);
  };
  if (cancel?.aborted) abort();
  cancel?.addEventListener('abort', abort);
  try {
    return await work({ signal: controller.signal, reset });
  } catch (cause) {
    if (cause instanceof ApiError || cancel?.aborted) throw cause;
    throw controller.signal.aborted
      ? new ApiError('timeout', 'The server took too long to answer. Try again.', { cause })
      : new ApiError('offline', 'Cannot reach the server. Check your signal and try again.', {
          cause,
        });
  } finally {
    clearTimeout(timer);
    cancel?.removeEventListener('abort', abort);
  }
}
