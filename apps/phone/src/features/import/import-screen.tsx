import { importTemplate } from '@stockbook/files/records-sheet/template';
import { useMutation } from '@tanstack/react-query';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import type { ReactElement } from 'react';
import { shareFile } from '@/platform/share-file';
import { useFarm } from '@/services/farm';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { errorMessage } from '@/ui/error-message';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { toastError } from '@/ui/toast';
import { IMPORT_IS_OPEN, useDropped } from '../drop/use-dropped';
import { openChosenFile } from './chosen-file';
import { ImportReview } from './import-review';
import { useLongWork, Working } from './long-work';
import { PastImports } from './past-imports';

export function ImportScreen(): ReactElement {
  const { farmId, setup, device } = useFarm();
  const wide = useIsWide();
  const reading = useLongWork();
  const opening = useMutation({
    mutationFn: (asset: DocumentPickerAsset) =>
      reading.run((onProgress) => openChosenFile(device, farmId, asset, onProgress)),
    gcTime: 0,
  });
  useDropped('sheet', ([file]) =>
    opening.data ? toastError(IMPORT_IS_OPEN) : opening.mutate(file),
  );
  if (opening.data) return <ImportReview file={opening.data} onClose={opening.reset} />;

  // Any type, since phones give a CSV many different ones.
  const choose = async (): Promise<void> => {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (asset) opening.mutate(asset);
  };
  const shareTemplate = (): Promise<void> =>
    shareFile({
      name: 'Stock Book template.csv',
      bytes: new TextEncoder().encode(importTemplate(setup.farm.weightUnit)),
      mimeType: 'text/csv',
    });

  return (
    <Screen
      title="Import"
      subtitle={setup.farm.name}
      footer={
        opening.isPending ? (
          <Working label="Reading the file" progress={reading.progress} onCancel={reading.cancel} />
        ) : (
          <Button label="Choose a file" icon="folder-open-outline" onPress={choose} />
        )
      }
    >
      <Block>
        {opening.isError && (
          <Banner
            status="error"
            title={opening.variables.name}
            message={errorMessage(opening.error)}
          />
        )}
        <Text>
          {wide
            ? 'Choose a CSV or Excel file, or drop it on this window.'
            : 'Bring in a CSV or Excel file.'}{' '}
          You see what it will add before anything is saved.
        </Text>
      </Block>
      <Section>
        <ListItem
          icon="table"
          title="Your old spreadsheet"
          detail="A tally, a list of sales and deaths, or a treatment log. Your own headings are fine."
          onPress={choose}
        />
        <ListItem
          icon="tag-outline"
          title="A list of animals"
          detail="A herd list, a calving book, or the tags from a reader."
          onPress={choose}
        />
        <ListItem
          icon="scale"
          title="The scale’s file"
          detail="A row for each animal, with its tag and weight. Each day becomes one weighing."
          onPress={choose}
        />
      </Section>
      <Block>
        <Button
          variant="secondary"
          icon="download-outline"
          label="Get a template"
          onPress={shareTemplate}
        />
      </Block>
      <PastImports />
    </Screen>
  );
}
