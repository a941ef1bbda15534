import {
  bringBack,
  type Conflict,
  keepBoth,
  keepCurrent,
} from '@stockbook/device/attention/conflicts';
import { docketFacts } from '@stockbook/domain/dockets/describe-line';
import { type RowWords, rowWords } from '@stockbook/domain/model/tables';
import { differences } from '@stockbook/domain/records/changes';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { withQuestions } from '../corrections/with-questions';

/** Both versions, by what differs between them, each with the tap that chooses it. */
export function ConflictSection({ item: conflict }: { item: Conflict }): ReactElement {
  const { farmId, setup, device, format } = useFarm();
  const { table, current, lost, both } = conflict;
  const wordsOf = (version: typeof current): RowWords => {
    const own = rowWords(table, version, setup, format);
    const lines = conflict.docket?.[version === current ? 'current' : 'lost'];
    return lines ? { ...own, facts: { ...docketFacts(lines, setup, format), ...own.facts } } : own;
  };
  const words = wordsOf(current);
  const { title, path } = words;
  const differing = differences(words, wordsOf(lost));
  const side = (version: typeof current): ReactElement | false => {
    const { facts } = wordsOf(version);
    const lines = differing.map(({ label }) => `${label}: ${facts[label] ? facts[label] : 'none'}`);
    return lines.length > 0 && <Text>{lines.join('\n')}</Text>;
  };
  const isNew = (version: typeof current): boolean =>
    [current, lost].every((each) => differences(wordsOf(each), wordsOf(version)).length > 0);

  const choose = async (command: typeof bringBack, verb: string, done: string): Promise<void> => {
    const staysReconciled = command === keepBoth && both && 'reconciledAt' in both;
    const unreconcile = 'reconciledAt' in current && !staysReconciled;
    const inXero = 'xeroId' in current ? ' The copy in Xero will not change.' : '';
    const unlock = {
      title: 'Unreconcile this record?',
      message: `It was reconciled on one device while it was changed on another.${inXero}`,
      action: `Unreconcile and ${verb}`,
    };
    if (unreconcile && !(await confirm(unlock))) return;
    const chosen = await withQuestions((asking) =>
      command(device, farmId, conflict, { ...asking, unreconcile }),
    );
    if (chosen) toast(done);
  };

  return (
    <Section>
      <ListItem
        icon="compare-horizontal"
        colour="amber"
        title={title}
        detail={words.detail}
        href={path}
      />
      {both && isNew(both) && (
        <ListItem title="Both changes" detail="They are to different things">
          {side(both)}
          <Button
            label="Keep both changes"
            spokenLabel={`Keep both changes to ${title}`}
            onPress={() => choose(keepBoth, 'keep both', 'Both changes kept')}
          />
        </ListItem>
      )}
      <ListItem title="In the book now" detail={`Saved ${format.moment(current.updatedAt)}`}>
        {side(current)}
        <Button
          label="Keep this"
          spokenLabel={`Keep this version of ${title}`}
          variant="secondary"
          onPress={() => keepCurrent(device, farmId, conflict)}
        />
      </ListItem>
      <ListItem title="The other version" detail={`Saved ${format.moment(lost.updatedAt)}`}>
        {side(lost)}
        <Button
          label="Bring this back"
          spokenLabel={`Bring this back for ${title}`}
          variant="secondary"
          onPress={() => choose(bringBack, 'bring back', 'Brought back')}
        />
      </ListItem>
    </Section>
  );
}
