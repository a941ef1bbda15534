import { type RecordFilter, recordFilterSchema } from './filter';

const FLAGS: Partial<Record<string, boolean>> = { true: true, false: false };

/** The filter in a link, without any part that makes no sense. */
export function filterFromParams(params: Partial<Record<string, string | string[]>>): RecordFilter {
  const parts = recordFilterSchema.props.flatMap(({ key }) =>
    [params[key], FLAGS[String(params[key])]].map((value) => ({ [key]: value })),
  );
  return parts
    .filter((part) => recordFilterSchema.allows(part))
    .reduce((filter, part) => ({ ...filter, ...part }), {});
}

type AsText<Value> = Value extends boolean ? `${Value}` : Value;

/** The filter as a link or a request has it. */
export function filterParams(filter: RecordFilter): {
  [Name in keyof RecordFilter]: AsText<RecordFilter[Name]>;
} {
  const parts = Object.entries<string | boolean | undefined>(filter);
  return Object.fromEntries(parts.map(([name, value]) => [name, value?.toString()]));
}
