import type { FileQuestion } from '@stockbook/domain/import/file-question';
import { HEAD } from '@stockbook/domain/import/new-names';
import { IMPLICIT_PLACE } from '@stockbook/domain/model/location';
import type { Setup } from '@stockbook/domain/model/setup';
import type { Option } from '@/ui/option';
import type { Creation } from '@/ui/picker-sheet';

const USUAL_UNITS = ['bales', 'L', 'kg', 't', 'bags', 'gal', 'lb', 'doses'];

function namesIn(rows: readonly { name: string; archived?: boolean }[]): string[] {
  return rows.filter(({ archived }) => !archived).map(({ name }) => name);
}

/** What a question's list offers. A name stands for its row, which is made only if the import goes ahead. */
export function answerOptions(
  { answer }: FileQuestion,
  value: string | undefined,
  setup: Setup,
): { options: readonly Option[]; create?: Creation<string> } {
  if (typeof answer !== 'string') return { options: answer };
  const [noun, names] =
    answer === 'unit'
      ? ['unit', [...setup.stockTypes.flatMap(({ unit }) => unit ?? []), ...USUAL_UNITS, HEAD]]
      : answer === 'location'
        ? ['location', [...namesIn(setup.locations), IMPLICIT_PLACE]]
        : ['stock type', namesIn(setup.stockTypes)];
  const options = [...new Set(names.concat(value ?? []))].map((name) => ({
    value: name,
    label: name,
    detail: answer === 'unit' && name === HEAD ? 'It is livestock' : undefined,
  }));
  return { options, create: { noun, save: (name) => Promise.resolve(name.trim()) } };
}
