import * as mdi from '@mdi/js';
import { KINDS } from '../../packages/domain/src/records/kinds.ts';
import { REPORTS } from '../../packages/domain/src/reports/catalogue.ts';

const NAMES = [...Object.values(KINDS), ...Object.values(REPORTS)].map(({ icon }) => icon);

declare global {
  /** The icons that the domain names. The build writes in these alone, out of thousands. */
  const ICON_PATHS: Record<(typeof NAMES)[number], string>;
}

function exportedAs(name: string): string {
  return `mdi-${name}`.replace(/-(.)/g, (_, first: string) => first.toUpperCase());
}

export const iconPaths = Object.fromEntries(
  NAMES.map((name): [string, unknown] => [name, Reflect.get(mdi, exportedAs(name))]),
);
