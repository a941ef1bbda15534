import type { ReactElement } from 'react';
import { Columns } from '@/ui/block';
import { Fold } from '../fields/fold';
import { PlainInput } from '../fields/plain-input';
import { type FormPart, isFilled, isFolded, isShown } from './form-part';
import { FORM_PARTS } from './layout';
import type { FormProps, RecordForm } from './use-record-form';

const MOST_NAMED = 3;

function foldLabel(parts: readonly FormPart[]): string {
  const words = [...new Set(parts.map(({ folded }) => folded))];
  return words.length > MOST_NAMED
    ? `Add ${words.slice(0, MOST_NAMED - 1).join(', ')}, ${words.at(-1) ?? ''} and more`
    : `Add ${words.join(', ')}`;
}

function drawPart(part: FormPart, form: RecordForm): ReactElement {
  const key = FORM_PARTS.indexOf(part);
  if ('Input' in part) return <part.Input key={key} form={form} />;
  return <PlainInput key={key} form={form} {...part} />;
}

function drawLines(parts: readonly FormPart[], form: RecordForm): ReactElement[] {
  const sharesLine = (part: FormPart): boolean =>
    FORM_PARTS[FORM_PARTS.indexOf(part) + 1]?.beside === true;
  const lines: [FormPart, ...FormPart[]][] = [];
  for (const part of parts) {
    const line = lines.at(-1);
    if (part.beside && line && sharesLine(line[0])) line.push(part);
    else lines.push([part]);
  }
  return lines.map((line) =>
    sharesLine(line[0]) ? (
      <Columns key={FORM_PARTS.indexOf(line[0])} least={156}>
        {line.map((part) => drawPart(part, form))}
      </Columns>
    ) : (
      drawPart(line[0], form)
    ),
  );
}

/** Each kind's own fields, with the rarer ones folded away. */
export function RecordFields({ form }: FormProps): ReactElement {
  const shown = FORM_PARTS.filter((part) => isShown(part, form));
  const folded = shown.filter((part) => isFolded(part, form));
  const inView = shown.filter((part) => !folded.includes(part));
  return (
    <>
      {drawLines(inView, form)}
      <Fold label={foldLabel(folded)} needed={folded.some((part) => isFilled(part, form))}>
        {drawLines(folded, form)}
      </Fold>
    </>
  );
}
