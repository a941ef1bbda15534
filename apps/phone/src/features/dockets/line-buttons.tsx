import type { Lines } from '@stockbook/domain/dockets/docket';
import { describeHeadChange } from '@stockbook/domain/dockets/split';
import { MOST_LINES } from '@stockbook/domain/model/record-fields/docket';
import { type ReactElement, useState } from 'react';
import { Banner } from '@/ui/banner';
import { Button, ButtonRow } from '@/ui/button';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { DocketRow } from './docket-row';
import type { DocketForm } from './use-docket-form';
import { useUnreconciled } from './use-unreconciled';

interface LineButtonsProps {
  docket: DocketForm;
  onAdd: () => void;
  onJoined?: (lineId: string) => void;
}

export function LineButtons({ docket, onAdd, onJoined }: LineButtonsProps): ReactElement {
  const { lines, opened } = docket;
  const { setup, format, kind } = docket.terms;
  const [joining, setJoining] = useState(false);
  const isHere = ({ id }: { id: string }): boolean => lines.some((line) => line.id === id);
  const pages = useUnreconciled([setup.farm.id]);
  const others = (pages.data?.pages ?? [])
    .flatMap((page) => page.dockets)
    .filter((other) => other.lines[0].kind === kind && !other.lines.some(isHere));
  const join = (other: Lines): void => {
    setJoining(false);
    docket.join(other);
    onJoined?.(other[0].id);
  };
  const had = opened.filter((line) => line.splitFromId ?? isHere(line));
  const headChange = describeHeadChange(
    had,
    lines.map(({ input }) => input),
    setup,
    format,
  );

  return (
    <>
      {lines.length > 1 && headChange && <Banner status="attention" message={headChange} />}
      {lines.length < MOST_LINES && (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="call-split"
            label={lines.length > 1 ? 'Add a line' : 'Split into lines'}
            onPress={onAdd}
          />
          {others.length > 0 && (
            <Button
              variant="secondary"
              icon="call-merge"
              label={`Join a ${kind}`}
              onPress={() => setJoining(true)}
            />
          )}
        </ButtonRow>
      )}
      {joining && (
        <Sheet title="What else is on this docket?" onClose={() => setJoining(false)}>
          <Section>
            {others.map((other) => (
              <DocketRow key={other.lines[0].id} {...other} onPress={() => join(other.lines)} />
            ))}
          </Section>
          {pages.hasNextPage && (
            <Button variant="quiet" label="Show older ones" onPress={pages.fetchNextPage} />
          )}
        </Sheet>
      )}
    </>
  );
}
