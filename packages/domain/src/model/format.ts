/**
 * The number of the format in which farms are stored and sent. It rises with each release that
 * changes the shape of a row, since older code would misread such a row or drop part of it.
 */
export const FORMAT = 2;
