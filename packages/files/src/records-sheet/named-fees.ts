import type { Fee } from '@stockbook/domain/model/record';
import { E4, toNumber } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { toScaled } from '../sheet/numbers';

const SUFFIXES: Record<Fee['basis'], string> = { amount: '', percent: '%', perHead: '/hd' };
const ONE_FEE = /\s*(.{1,60}?): ?(-?\d+(?:\.\d+)?)(%)?(\/hd)?( untaxed)?\s*(?:;|$)/gsy;

/** "Commission: 5.5%; Freight: 960; Levy: 5/hd untaxed" */
export function writeNamedFees(fees: readonly Fee[] | undefined): string | undefined {
  const write = ({ label, basis, valueE4, untaxed }: Fee): string =>
    `${label}: ${toNumber(valueE4, E4)}${SUFFIXES[basis]}${untaxed ? ' untaxed' : ''}`;
  return fees?.map(write).join('; ');
}

export function readNamedFees(text: string): Fee[] {
  if (text.replace(ONE_FEE, '').trim()) {
    refuse(
      '',
      `“${text.slice(0, 80)}” is no list of fees. Write it like Commission: 5.5%; Freight: 960.`,
    );
  }
  return [...text.matchAll(ONE_FEE)].map(([, label = '', value, percent, perHead, untaxed]) => ({
    label,
    basis: percent ? 'percent' : perHead ? 'perHead' : 'amount',
    valueE4: toScaled(Number(value), E4),
    ...(untaxed && { untaxed: true }),
  }));
}
