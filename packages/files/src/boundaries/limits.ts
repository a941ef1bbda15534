/** Each is well above a real farm's file. docs/limits.md lists them. */
export const MOST_FILE_MEGABYTES = 20;
export const MOST_UNPACKED_MEGABYTES = 20;
export const MOST_NESTING = 64;
export const MOST_KML_TAGS = 300_000;
export const MOST_PADDOCKS = 2000;
export const MOST_POINTS_READ = 500_000;

/** What one import may store. Past its share of this, a boundary is thinned, so that maps stay quick. */
export const MOST_POINTS_KEPT = 100_000;

export const TOO_LARGE = `This file is over the limit of ${MOST_FILE_MEGABYTES} MB. Export the paddocks alone, without photos or overlays.`;
export const TOO_DEEP = `This file has things nested more than the limit of ${MOST_NESTING} deep.`;
