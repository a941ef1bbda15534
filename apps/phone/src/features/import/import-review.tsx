import { applyImport } from '@stockbook/device/import/apply-import';
import type { ImportPlan } from '@stockbook/device/import/plan-import';
import { describeRowNote } from '@stockbook/domain/import/imported-row';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useDevice } from '@/services/device';
import { goHome } from '@/services/navigation';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { errorMessage } from '@/ui/error-message';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { withQuestions } from '../corrections/with-questions';
import { type ChosenFile, rememberAnswers } from './chosen-file';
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
  const [answers, setAnswers] = useState(file.remembered.answers);
  const [progress, setProgress] = useState(0);
  const { data: preview, error, isFetching } = useImportPreview(file, answers, setProgress);
  const importing = useMutation({
    async mutationFn(plan: ImportPlan) {
      const [doubt] = preview?.read?.doubts ?? [];
      const words = { title: 'The balance does not add up', action: 'Import anyway' };
      if (doubt && !(await confirm({ ...words, message: describeRowNote(doubt) })))
        return undefined;
      await rememberAnswers(device, plan.farmId, file, answers);
      return withQuestions(async (asking) => {
        const options = { ...asking, onProgress: setProgress };
        const { recordCount } = await applyImport(device, plan, file.name, options);
        toast(`Imported ${device.format.counted(recordCount, 'record')}`);
      });
    },
    gcTime: 0,
  });
  const answer = (key: string, value: string): void =>
    setAnswers({ ...answers, [key]: value || undefined });

  const footer = (plan: ImportPlan | undefined): ReactElement => {
    if (importing.isPending) return <ProgressBar label="Importing" fraction={progress} />;
    if (isFetching) return <ProgressBar label="Checking the file" fraction={progress} />;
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
          preview && <Verdict preview={preview} />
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
