import { readFarm } from '@stockbook/device/device';
import { mergeNamed, type MergePlan, planMerge } from '@stockbook/device/setup/merge';
import type { NamedTable } from '@stockbook/domain/model/record-fields/description';
import { type Merge, type Named, reasonNotToMerge } from '@stockbook/domain/setup/merge';
import type { Format } from '@stockbook/domain/values/format';
import { type ReactElement, useState } from 'react';
import { useFarm } from '@/services/farm';
import { ask } from '@/ui/confirm';
import { ListItem } from '@/ui/list-item';
import { optionOf } from '@/ui/option';
import { PickerSheet } from '@/ui/picker-sheet';
import { toast, toastError } from '@/ui/toast';

function describePlan(
  { records, reconciled, between, counts }: MergePlan,
  name: string,
  format: Format,
): string {
  const sentences = [
    `${format.counted(records, 'record')} will move to ${name}.`,
    reconciled && `${format.count(reconciled)} will stay reconciled, and nothing changes in Xero.`,
    between && `${format.counted(between, 'move')} between the two will go.`,
    'This cannot be undone.',
  ];
  const aboutCounts = `\n\nThey have ${format.counted(counts, 'count')} between them. To keep your totals, a count of one will take in what the other held. If you counted both together, keep the counts as typed.`;
  return sentences.filter(Boolean).join(' ') + (counts > 0 ? aboutCounts : '');
}

const WITH_COUNTS = [
  { label: 'Merge, keep counts', value: true },
  { label: 'Merge, keep totals', value: false },
] as const;

/** `merge` asks first, and gives whether it was done. */
export function useMerge(): { merge: (chosen: Merge) => Promise<boolean>; progress?: string } {
  const { farmId, device } = useFarm();
  const [progress, setProgress] = useState<string>();
  const onProgress = (fraction: number): void =>
    setProgress(`Merging: ${Math.floor(fraction * 100)}%`);
  const merge = async (chosen: Merge): Promise<boolean> => {
    const { from, into } = chosen;
    const plan = await readFarm(device, farmId, (farm) => planMerge(farm, chosen));
    const countedTogether = await ask({
      title:
        from.name === into.name
          ? `Merge the two called ${into.name}?`
          : `Merge ${from.name} into ${into.name}?`,
      message: describePlan(
        plan,
        from.name === into.name ? 'the one that is left' : into.name,
        device.format,
      ),
      choices: plan.counts > 0 ? WITH_COUNTS : [{ label: 'Merge', value: false }],
    });
    if (countedTogether === undefined) return false;
    onProgress(0);
    await mergeNamed(device, farmId, chosen, { countedTogether, onProgress }).finally(() =>
      setProgress(undefined),
    );
    toast(`Merged into ${into.name}`);
    return true;
  };
  return { merge, progress };
}

interface MergeItemProps {
  table: NamedTable;
  row: Named;
  onMerged: () => void;
}

/** Left out when there is nothing that the row could be merged with. */
export function MergeItem({ table, row: from, onMerged }: MergeItemProps): ReactElement | null {
  const rows: readonly Named[] = useFarm().setup[table];
  const [choosing, setChoosing] = useState(false);
  const { merge, progress } = useMerge();
  const others = rows.filter((into) => !reasonNotToMerge({ table, from, into }));
  const mergeInto = async (id: string): Promise<void> => {
    const into = others.find((each) => each.id === id);
    if (into && (await merge({ table, from, into }))) onMerged();
  };
  if (others.length === 0) return null;
  return (
    <>
      <ListItem
        icon="call-merge"
        title="Merge into another"
        detail={progress ?? 'When the two are really one'}
        onPress={progress ? undefined : () => setChoosing(true)}
      />
      {choosing && (
        <PickerSheet
          title={`Merge ${from.name} into`}
          options={others.map(optionOf)}
          value={undefined}
          onChange={(id) => void mergeInto(id).catch(toastError)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
