import { type Day, localDay } from '@stockbook/domain/values/day';
import { createFormat } from '@stockbook/domain/values/format';

export const format = createFormat(navigator.language);

export const today = (): Day => localDay(Date.now());
