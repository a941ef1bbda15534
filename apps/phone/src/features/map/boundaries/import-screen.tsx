import { refuse } from '@stockbook/domain/values/refusal';
import { MOST_FILE_MEGABYTES, TOO_LARGE } from '@stockbook/files/boundaries/limits';
import type { BoundaryFile } from '@stockbook/files/boundaries/read';
import { MEGABYTE } from '@stockbook/files/bytes';
import { useMutation } from '@tanstack/react-query';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import type { ReactElement } from 'react';
import { readPicked } from '@/platform/read-picked';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { errorMessage } from '@/ui/error-message';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { toastError } from '@/ui/toast';
import { IMPORT_IS_OPEN, useDropped } from '../../drop/use-dropped';
import { Preview } from './preview';

async function readFile(picked: DocumentPickerAsset): Promise<BoundaryFile & { name: string }> {
  if ((picked.size ?? 0) > MOST_FILE_MEGABYTES * MEGABYTE) refuse('', TOO_LARGE);
  const { readBoundaryFile } = await import('@stockbook/files/boundaries/read');
  return { name: picked.name, ...(await readBoundaryFile(await readPicked(picked.uri))) };
}

export function ImportBoundariesScreen(): ReactElement {
  const {
    data: file,
    error,
    isPending,
    mutate,
    reset,
  } = useMutation({ mutationFn: readFile, gcTime: 0 });
  useDropped('map', ([dropped]) => (file ? toastError(IMPORT_IS_OPEN) : mutate(dropped)));
  const choose = async (): Promise<void> => {
    const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (picked) mutate(picked);
  };
  if (file) return <Preview {...file} onBack={reset} />;
  return (
    <Screen
      title="Import paddocks"
      footer={
        <>
          {error && <Banner status="error" message={errorMessage(error)} />}
          <Button
            label="Choose a file"
            icon="folder-open-outline"
            busy={isPending}
            onPress={choose}
          />
        </>
      }
    >
      <Empty
        icon="vector-polygon"
        title="Your fences, from a file"
        message="Export your paddocks as KML, KMZ, GeoJSON or a zipped shapefile from Google Earth, your fertiliser company or your last farm software. You check them before anything is saved."
      />
    </Screen>
  );
}
