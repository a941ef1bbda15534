import {
  type PastImport,
  readPastImports,
  undoImport,
} from '@stockbook/device/import/apply-import';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { errorMessage } from '@/ui/error-message';
import { ProgressBar } from '@/ui/progress-bar';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { toast } from '@/ui/toast';
import { withQuestions } from '../corrections/with-questions';

export function PastImports(): ReactNode {
  const { farmId, device, format } = useFarm();
  const { data: imports = [] } = useFarmQuery(['imports'], readPastImports);
  const [progress, setProgress] = useState(0);
  const undoing = useMutation({
    mutationFn: (id: string) =>
      withQuestions((asking) =>
        undoImport(device, farmId, id, { ...asking, onProgress: setProgress }),
      ),
    onSuccess: (undone) => undone && toast('Import undone'),
  });
  if (imports.length === 0) return null;

  const undo = async ({ id, fileName, recordCount }: PastImport): Promise<void> => {
    const message = `This deletes ${format.counted(recordCount, 'record')} from ${fileName}, with any changes made to them since.`;
    if (
      await confirm({
        title: 'Undo this import?',
        message,
        action: 'Undo import',
        destructive: true,
      })
    ) {
      undoing.mutate(id);
    }
  };

  return (
    <>
      <Section title="Imported on this device">
        {imports.map((each) => (
          <ListItem
            key={each.id}
            title={each.fileName}
            detail={`${format.counted(each.recordCount, 'record')} · ${format.moment(each.at)}`}
            trailing={
              <Button
                variant="quiet"
                label="Undo"
                spokenLabel={`Undo ${each.fileName}`}
                disabled={undoing.isPending}
                onPress={() => undo(each)}
              />
            }
          />
        ))}
      </Section>
      <Block>
        {undoing.isPending && <ProgressBar label="Undoing the import" fraction={progress} />}
        {undoing.isError && <Banner status="error" message={errorMessage(undoing.error)} />}
      </Block>
    </>
  );
}
