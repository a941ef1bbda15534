import type { Animal } from '../model/animal';
import type { StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { isTrade, KINDS, RECORD_KINDS } from '../records/kinds';
import { showEid } from './tags';

export const MOVEMENT_LAYOUTS = { nlis: 'NLIS file', eids: 'List of EIDs' } as const;

export type MovementLayout = keyof typeof MOVEMENT_LAYOUTS;

/** It brings stock onto the property, or sends it off. */
export function isMovement({ kind }: Pick<StockRecord, 'kind'>): boolean {
  return isTrade(kind) || kind === 'arrived' || kind === 'left';
}

export const MOVEMENT_KINDS = RECORD_KINDS.filter((kind) => isMovement({ kind }));

/** The property numbers. */
export function movementEnds(record: StockRecord, setup: Setup): { from?: string; to?: string } {
  const [ours, theirs] = [setup.farm, setup.contact(record.contactId)].map(
    (party) => party?.propertyNumber,
  );
  return KINDS[record.kind].effect === 'in'
    ? { from: theirs, to: ours }
    : { from: ours, to: theirs };
}

/** What a register would miss, as sentences. `animals` are those that the record lists. */
export function movementGaps(
  record: StockRecord,
  setup: Setup,
  animals: readonly Animal[] = [],
): string[] {
  const contact = setup.contact(record.contactId);
  const bare = animals.filter(({ eid }) => !eid).length;
  return [
    !setup.farm.propertyNumber && 'This farm has no property number.',
    !contact && 'It has no contact, and so no property number for the other end.',
    contact && !contact.propertyNumber && `${contact.name} has no property number.`,
    !record.declaration && 'It has no declaration number.',
    bare > 0 &&
      `${bare === 1 ? '1 animal has' : `${bare} animals have`} no EID, and will be left out.`,
  ].filter((gap) => typeof gap === 'string');
}

/** The cells of each line of the file, which has no header. */
export function movementRows(
  layout: MovementLayout,
  record: StockRecord,
  setup: Setup,
  animals: readonly Animal[],
): string[][] {
  const { from = '', to = '' } = movementEnds(record, setup);
  const date = record.date.split('-').reverse().join('/');
  const rest = layout === 'nlis' ? [from, to, record.declaration ?? '', date] : [];
  return animals.flatMap(({ eid }) => (eid ? [[showEid(eid), ...rest]] : []));
}

export function movementFileName(layout: MovementLayout, { kind, date }: StockRecord): string {
  return `${MOVEMENT_LAYOUTS[layout]} - ${KINDS[kind].label} ${date}.csv`;
}
