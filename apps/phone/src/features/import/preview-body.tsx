import type { ReactElement } from 'react';
import { Section } from '@/ui/section';
import type { Answering } from './answering';
import { ColumnList } from './column-list';
import { FirstFew } from './first-few';
import { FirstRows } from './first-rows';
import { HowRead } from './how-read';
import { NewNames } from './new-names';
import { PlanSummary, StockAfter } from './plan-summary';
import { QuestionField } from './question-field';
import { RowNotes } from './row-notes';
import { ToCheck } from './to-check';
import type { ImportPreview } from './use-import-preview';

export function PreviewBody({
  preview,
  ...answering
}: Answering & { preview: ImportPreview }): ReactElement {
  const { answers, offers, onAnswer } = answering;
  const { source, read, plan } = preview;
  const asked = preview.questions.filter(({ assumed }) => !assumed);
  return (
    <>
      <HowRead preview={preview} {...answering} />
      {asked.length > 0 && (
        <Section padded>
          <FirstFew
            items={asked}
            show={(question) => (
              <QuestionField
                key={question.key}
                question={question}
                value={answers[question.key]}
                lastTime={offers[question.key]}
                onChange={(value) => onAnswer(question.key, value)}
              />
            )}
          />
        </Section>
      )}
      <RowNotes title="Problems" notes={plan?.problems} grids={read?.grids} onAnswer={onAnswer} />
      {read && plan?.problems.length === 0 && (
        <>
          <RowNotes title="The balance does not add up" notes={read.doubts} />
          {plan.questions.map((question) => (
            <ToCheck
              key={question.title + (question.notes[0]?.recordId ?? '')}
              question={question}
            />
          ))}
          <StockAfter plan={plan} />
          <FirstRows source={source} read={read} plan={plan} />
          <PlanSummary plan={plan} totals={preview.totals} />
        </>
      )}
      {plan && <NewNames plan={plan} {...answering} />}
      <RowNotes title="Left out" notes={read?.leftOut} />
      <ColumnList columns={source.columns} onAnswer={onAnswer} />
    </>
  );
}
