import getSymbolFromCurrency from 'currency-symbol-map';
import { type Day, daysBetween } from './day';
import { CENTS, E4, MILLI, toNumber } from './decimal';

/** Figures and dates as people read them. Every screen, page and PDF goes through this. */
export interface Format {
  locale: string;
  count(value: number): string;
  /** "1 record", "1,250 records". */
  counted(value: number, noun: string): string;
  quantity(quantityMilli: number): string;
  /** Always to 1 decimal, so that a column of them lines up. */
  tenths(value: number): string;
  money(cents: number, currency: string): string;
  /** "$", to stand before a price that is being typed. */
  currencySign(currency: string): string;
  /** A typed price, with as many of its 4 decimals as it uses. */
  rate(rateE4: number, currency: string): string;
  percent(percentE4: number): string;
  weight(weight: number, unit: string): string;
  gain(perDay: number, unit: string): string;
  day(day: Day): string;
  /** Without the year, for a chart's axis. */
  dayOfYear(day: Day): string;
  month(day: Day): string;
  moment(timeMs: number): string;
  /** The time of day alone. */
  time(timeMs: number): string;
  /** An area or a stocking rate, to about three figures: 0.25, 12.4, 1,240. */
  measure(value: number): string;
}

/** Puts "$" in place of "NZD". Intl's narrow symbols would do, but Hermes does not have them. */
function withSign(text: string, currency: string): string {
  const sign = getSymbolFromCurrency(currency) ?? currency;
  const [before = '', after = ''] = text.split(currency);
  return before + sign + (/[a-z.]$/i.test(sign) ? after : after.trimStart());
}

export function createFormat(locale: string): Format {
  // Making an Intl formatter costs far more than using one.
  const numberFormats = new Map<string, Intl.NumberFormat>();
  const number = (value: number, fewest: number, most: number, currency?: string): string => {
    const key = `${fewest} ${most} ${currency ?? ''}`;
    let format = numberFormats.get(key);
    if (!format) {
      format = new Intl.NumberFormat(locale, {
        minimumFractionDigits: fewest,
        maximumFractionDigits: most,
        ...(currency && { style: 'currency', currency, currencyDisplay: 'code' }),
      });
      numberFormats.set(key, format);
    }
    return currency ? withSign(format.format(value), currency) : format.format(value);
  };
  const monthParts = { month: 'short', year: 'numeric', timeZone: 'UTC' } as const;
  const months = new Intl.DateTimeFormat(locale, monthParts);
  const days = new Intl.DateTimeFormat(locale, { ...monthParts, day: 'numeric' });
  const daysOfYear = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  const moments = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  const times = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });

  return {
    locale,
    count: (value) => number(value, 0, 0),
    counted: (value, noun) => `${number(value, 0, 0)} ${plural(value, noun)}`,
    quantity: (quantityMilli) => number(toNumber(quantityMilli, MILLI), 0, MILLI),
    tenths: (value) => number(value, 1, 1),
    money: (cents, currency) => number(toNumber(cents, CENTS), CENTS, CENTS, currency),
    currencySign: (currency) =>
      number(0, 0, 0, currency)
        .replace(number(0, 0, 0), '')
        .trim(),
    rate: (rateE4, currency) => number(toNumber(rateE4, E4), CENTS, E4, currency),
    percent: (percentE4) => `${number(toNumber(percentE4, E4), 0, E4)}%`,
    weight: (weight, unit) => `${number(weight, 1, 1)} ${unit}`,
    gain: (perDay, unit) =>
      unit === 'kg' && Math.abs(perDay) < 0.5
        ? `${number(perDay * 1000, 0, 0)} g/day`
        : `${number(perDay, 1, 3)} ${unit}/day`,
    day: (day) => days.format(Date.parse(day)),
    dayOfYear: (day) => daysOfYear.format(Date.parse(day)),
    month: (day) => months.format(Date.parse(day)),
    moment: (timeMs) => moments.format(timeMs),
    time: (timeMs) => times.format(timeMs),
    measure: (value) => number(value, 0, [0.1, 1, 100].filter((step) => value < step).length),
  };
}

export function plural(count: number, one: string, many = `${one}s`): string {
  return count === 1 ? one : many;
}

export function describeAgo(day: Day, viewedOn: Day): string {
  const days = daysBetween(day, viewedOn);
  if (days <= 0) return 'today';
  if (days === 1) return 'yesterday';
  if (days < 61) return `${days} days ago`;
  if (days < 731) return `${Math.floor(days / 30.44)} months ago`;
  return `${Math.floor(days / 365.25)} years ago`;
}
