import type { XeroProgress, XeroSettings } from '@stockbook/protocol/xero';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { ask } from '@/ui/confirm';
import { ListItem } from '@/ui/list-item';
import { useXeroActions } from './use-xero-actions';

const message = 'Any that were already entered in Xero another way would be there twice.';
const LEAVE = { label: 'They are in the books already', value: 'leave' } as const;

interface Group {
  which: 'early' | 'imported';
  count: number;
  from: string;
  label: string;
  go: () => void | Promise<void>;
}

/** The trades that go only when the user says so, who can as well say that they need not. */
export function HeldBack({
  progress: { early, imported },
  settings,
}: {
  progress: XeroProgress;
  settings: XeroSettings;
}): ReactElement {
  const format = useFormat();
  const { send, leaveOut } = useXeroActions();
  const groups: Group[] = [
    {
      which: 'early',
      count: early,
      from: `before ${format.day(settings.sendFrom)}`,
      label: 'Choose an earlier start',
      go: () => router.push('/xero/settings'),
    },
    {
      which: 'imported',
      count: imported,
      from: 'a spreadsheet',
      label: 'Send',
      go: () => send({ includeImported: true }),
    },
  ];
  return (
    <>
      {groups.map(({ which, count, from, label, go }) => {
        const title = `${format.counted(count, 'trade')} from ${from}`;
        const decide = async (): Promise<void> => {
          const answer = await ask({ title, message, choices: [LEAVE, { label, value: 'send' }] });
          if (answer === 'leave') await leaveOut(which);
          if (answer === 'send') await go();
        };
        return (
          count > 0 && (
            <ListItem
              key={which}
              icon="help-circle-outline"
              title={title}
              detail="Send, or leave out"
              onPress={decide}
            />
          )
        );
      })}
    </>
  );
}
