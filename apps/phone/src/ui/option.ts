import type { IconName } from './icon';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
  /** At the right of the option: the head on hand. */
  figure?: string;
  icon?: IconName;
}

export function optionOf({ id, name }: { id: string; name: string }): Option {
  return { value: id, label: name };
}
