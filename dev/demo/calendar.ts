/** These days of each of these months, as a job lists them. */
export function eachMonth(
  days: number[],
  months = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
): string {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return months
    .flatMap((month) => days.map((day) => `${twoDigits(month)}-${twoDigits(day)}`))
    .join(' ');
}
