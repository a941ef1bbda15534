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
