import type { TagColour } from '../model/animal';

/** The plastic of a visual tag, which is the same in the dark. */
export const TAG_PLASTIC: Record<TagColour, string> = {
  white: '#FFFFFF',
  yellow: '#F2C14E',
  orange: '#EE8434',
  red: '#D2402F',
  pink: '#F29BBB',
  purple: '#8E62B8',
  blue: '#3F86D1',
  green: '#4FA55B',
  black: '#1B1B1B',
};
