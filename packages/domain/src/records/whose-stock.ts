import { isOwnStock, type StockType } from '../model/stock-type';
import { KINDS, type RecordKind } from './kinds';

/** Other people's stock arrives and leaves. Only the farm's own is bought, sold or killed. */
export function suitsOwner(stockType: Pick<StockType, 'ownerId'>, kind: RecordKind): boolean {
  const { whose } = KINDS[kind];
  return !whose || (whose === 'own') === isOwnStock(stockType);
}
