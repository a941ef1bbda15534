import { keepLinesHere } from '@stockbook/device/dockets/mend-docket';
import { type Docket, NOT_WHOLE } from '@stockbook/protocol/sync/docket';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { Banner } from '@/ui/banner';
import { confirm } from '@/ui/confirm';

export function NotWhole({ docket: { id, state } }: { docket: Docket }): ReactElement | null {
  const { farmId, device } = useFarm();
  if (state === 'whole') return null;
  const keep = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Go on with the lines that are here?',
      message:
        'They become the whole docket, which goes back to Reconcile to be checked against its paper.',
      action: 'Use these lines',
    });
    if (agreed) await keepLinesHere(device, farmId, id);
  };
  return (
    <Banner
      status="attention"
      title="This docket cannot be changed yet"
      message={NOT_WHOLE[state]}
      action={{
        label: state === 'arriving' ? 'The rest is not coming' : 'Check it again',
        onPress: keep,
      }}
    />
  );
}
