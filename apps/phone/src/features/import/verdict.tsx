import { ALIKE } from '@stockbook/domain/import/repeat-questions';
import { sumOf } from '@stockbook/domain/values/decimal';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { Banner } from '@/ui/banner';
import type { ImportPreview } from './use-import-preview';

/** Where the import stands, and what to do next. */
export function Verdict({ preview }: { preview: ImportPreview }): ReactElement {
  const format = useFormat();
  const { missing, plan, source, read } = preview;
  const problems = new Set(plan?.problems.map(({ row }) => row)).size;
  if (missing)
    return <Banner status="attention" title={missing} message="Choose it under Columns, below." />;
  if (problems > 0) {
    const message =
      'Nothing is imported until every row is right. Correct them below, or in the file.';
    return (
      <Banner
        status="error"
        title={`${format.counted(problems, 'row')} to correct`}
        message={message}
      />
    );
  }
  if (!plan)
    return (
      <Banner status="attention" message="Answer the questions below to see what it will add." />
    );

  const unread = source.columns
    .filter(({ field, custom }) => !field && !custom)
    .map(({ header }) => header);
  const remarks = [
    plan.skipped > 0 &&
      `The farm already has ${format.counted(plan.skipped, 'record')} of this file.`,
    unread.length > 0 && `Columns left out: ${unread.join(', ')}.`,
  ].filter(Boolean);
  if (plan.records.length === 0) {
    return (
      <Banner title="Nothing to add" message={remarks.join(' ') || 'No row holds a record.'} />
    );
  }
  const toCheck = sumOf(plan.questions, ({ notes }) => notes.length) + (read?.doubts.length ?? 0);
  if (toCheck > 0) {
    const title = `${format.counted(toCheck, 'thing')} to check`;
    const asks = 'Importing will ask you, and your answers may change the figures below.';
    const message = [asks, ...remarks].join(' ');
    return <Banner status="attention" title={title} message={message} />;
  }
  if (!plan.told.answers[ALIKE] && plan.fileQuestions.some(({ key }) => key === ALIKE)) {
    const message = ['They will be added, unless you leave them out below.', ...remarks].join(' ');
    return (
      <Banner status="attention" title="Some rows may be in the book already" message={message} />
    );
  }
  const message = [...remarks, 'You can undo it afterwards.'].join(' ');
  return <Banner status="good" title="Ready to import" message={message} />;
}
