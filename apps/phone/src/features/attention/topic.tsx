import type { Device } from '@stockbook/device/device';
import type { FarmCopy } from '@stockbook/device/store/farm-copy';
import type { Setup } from '@stockbook/domain/model/setup';
import { type Format, plural } from '@stockbook/domain/values/format';
import type { ComponentType, ReactElement } from 'react';
import type { IconName } from '@/ui/icon';

/** More come into view as these are dealt with. */
export const MOST_SHOWN = 20;

interface Reading {
  device: Device;
  setup: Setup;
}

interface Found<Item> {
  first: Item;
  more: number;
  /** "3", or "20+". */
  count: string;
  /** The same before a noun, which it makes plural. */
  counted: (noun: string) => string;
  setup: Setup;
  format: Format;
}

interface Heading {
  icon: IconName;
  title: string;
  /** What happened, and what to do about it. */
  note: string;
}

interface Summary {
  title: string;
  detail: string;
}

interface Description<Item> extends Heading {
  /** It runs whenever Home is shown, so it must read by an index. */
  read: (farm: FarmCopy, most: number, reading: Reading) => Item[] | Promise<Item[]>;
  /** Its one line on Home. */
  summary: (found: Found<Item>) => Summary;
  Item: ComponentType<{ item: Item }>;
}

export interface Listing extends Heading {
  summary: Summary;
  draw: () => ReactElement[];
}

/** Gives undefined when there is nothing to list. */
export type Topic = (farm: FarmCopy, reading: Reading) => Promise<Listing | undefined>;

export function topic<Item extends { id: string }>({
  read,
  summary,
  Item,
  ...heading
}: Description<Item>): Topic {
  return async (farm, reading) => {
    const found = await read(farm, MOST_SHOWN + 1, reading);
    const [first] = found;
    if (!first) return undefined;
    const count = found.length > MOST_SHOWN ? `${MOST_SHOWN}+` : String(found.length);
    const counted = (noun: string): string => `${count} ${plural(found.length, noun)}`;
    const { setup, device } = reading;
    return {
      ...heading,
      summary: summary({
        first,
        more: found.length - 1,
        count,
        counted,
        setup,
        format: device.format,
      }),
      draw: () => found.slice(0, MOST_SHOWN).map((item) => <Item key={item.id} item={item} />),
    };
  };
}
