import { applyImport } from '@stockbook/device/import/apply-import';
import type { ImportPlan } from '@stockbook/device/import/plan-import';
import { describeRowNote } from '@stockbook/domain/import/imported-row';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useDevice } from '@/services/device';
import { goHome } from '@/services/navigation';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { errorMessage } from '@/ui/error-message';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { withQuestions } from '../corrections/with-questions';
import { type ChosenFile, rememberAnswers } from './chosen-file';
import { useLongWork, Working } from './long-work';
import { PreviewBody } from './preview-body';
import { useImportPreview } from './use-import-preview';
import { Verdict } from './verdict';

export function ImportReview({
  file,
  onClose,
}: {
  file: ChosenFile;
  onClose: () => void;
}): ReactElement {
  const device = useDevice();
  const { preview, error, progress, answers, answer } = useImportPreview(file);
  const saving = useLongWork();
  const importing = useMutation({
    async mutationFn(plan: ImportPlan) {
      const [doubt] = preview?.read?.doubts ?? [];
      const words = { title: 'The balance does not add up', action: 'Import anyway' };
      if (doubt && !(await confirm({ ...words, message: describeRowNote(doubt) })))
        return undefined;
      const saved = await saving.run(async (onProgress) => {
        await rememberAnswers(device, plan.farmId, file, answers);
        const done = await withQuestions((asking) =>
          applyImport(device, plan, file.name, { ...asking, onProgress }),
        );
        if (done) toast(`Imported ${device.format.counted(done.result.recordCount, 'record')}`);
        return done !== undefined;
      });
      if (saved === undefined) toast('Cancelled. Nothing was imported');
      return saved;
    },
    gcTime: 0,
  });

  const footer = (plan: ImportPlan | undefined): ReactElement => {
    if (importing.isPending)
      return <Working label="Importing" progress={saving.progress} onCancel={saving.cancel} />;
    if (progress !== undefined)
      return <Working label="Checking the file" progress={progress} onCancel={onClose} />;
    if (!plan?.records.length || plan.problems.length > 0) {
      return <Button variant="secondary" label="Choose another file" onPress={onClose} />;
    }
    const label = `Import ${device.format.counted(plan.records.length, 'record')}`;
    const onSuccess = (imported: unknown): void => {
      if (imported) goHome();
    };
    return <Button label={label} onPress={() => importing.mutate(plan, { onSuccess })} />;
  };

  const failure = importing.error ?? error;
  return (
    <Screen
      title="Check the import"
      subtitle={file.name}
      back={onClose}
      footer={footer(preview?.plan)}
    >
      <Block>
        {failure ? (
          <Banner status="error" message={errorMessage(failure)} />
        ) : (
          preview && (preview.plan ?? progress === undefined) && <Verdict preview={preview} />
        )}
      </Block>
      {preview && (
        <PreviewBody
          preview={preview}
          answers={answers}
          offers={file.remembered.offers}
          onAnswer={answer}
        />
      )}
    </Screen>
  );
}
