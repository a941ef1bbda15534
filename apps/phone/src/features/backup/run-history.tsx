import { type BackupRun, describeRun } from '@stockbook/device/backup/runs';
import { type ReactElement, useState } from 'react';
import { useFormat } from '@/services/device';
import { Badge } from '@/ui/badge';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';

const RESULTS = {
  ok: { label: 'OK', status: 'good' },
  partial: { label: 'Partial', status: 'attention' },
  failed: { label: 'Failed', status: 'error' },
} as const;

function RunRow({ run }: { run: BackupRun }): ReactElement {
  const format = useFormat();
  return (
    <ListItem
      title={format.moment(run.startedAt)}
      detail={describeRun(run, format)}
      trailing={<Badge {...RESULTS[run.status]} />}
    />
  );
}

/** The last result, with the earlier ones a tap away. */
export function RunHistory({ runs }: { runs: readonly BackupRun[] }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const [last] = runs;
  if (!last) return null;
  return (
    <>
      <Section
        title="Last result"
        action={runs.length > 1 ? { label: 'History', onPress: () => setOpen(true) } : undefined}
      >
        <RunRow run={last} />
      </Section>
      <Sheet title="Backup history" visible={open} onClose={() => setOpen(false)}>
        {runs.map((run) => (
          <RunRow key={run.id} run={run} />
        ))}
      </Sheet>
    </>
  );
}
