import { multiplyDivide } from '../../values/decimal';
import { type Cell, cell } from './report-view';

/** To 1 decimal. Blank without both figures. */
export function percentOf(part: number | undefined, whole: number): Cell | undefined {
  return part !== undefined && whole > 0 ? cell(multiplyDivide(part, 1000, whole) / 10) : undefined;
}
