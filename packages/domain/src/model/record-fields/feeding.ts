import { type FieldDescriptions, NOTED, oneOf } from './description';

export const FEEDING_FIELDS = {
  /** Where feed was eaten. The record's location is the store that it came from. */
  fedInId: {
    label: 'Paddock fed',
    ...oneOf('locations'),
    ...NOTED,
    kinds: ['used'],
    headers: 'fed in|fed at|fed out in',
  },
} as const satisfies FieldDescriptions;
