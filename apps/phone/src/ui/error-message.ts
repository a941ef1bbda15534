import { StorageError } from '@stockbook/device/store/store';
import { type Problem, Refusal } from '@stockbook/domain/values/refusal';
import { ApiError } from '@stockbook/protocol/api-error';

/** An error's own message where that was written for the user, and plain words for any other. */
export function errorMessage(error: unknown): string {
  if (typeof error === 'string') return error;
  const forUser =
    error instanceof Refusal || error instanceof StorageError || error instanceof ApiError;
  return forUser ? error.message : 'Something went wrong. Try again.';
}

export function problemsOf(error: unknown): readonly Problem[] {
  const named = error instanceof Refusal || error instanceof ApiError ? error.problems : [];
  return named.length > 0 ? named : [{ field: '', message: errorMessage(error) }];
}
