import type { Device } from '@stockbook/device/device';
import { farmSetting, type Setting } from '@stockbook/device/store/settings';
import type { Answers } from '@stockbook/domain/import/file-question';
import type { OnProgress } from '@stockbook/domain/values/steps';
import { carriedOver } from '@stockbook/files/import/questions';
import { headersOf } from '@stockbook/files/import/read-import';
import { checkSheetSize, readSheets } from '@stockbook/files/sheet/read-sheets';
import type { Sheet } from '@stockbook/files/sheet/sheet';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { readPicked } from '@/platform/read-picked';

export interface ChosenFile {
  id: string;
  name: string;
  sheets: Sheet[];
  headers: string;
  /** What the user answered for the last file with these headers. */
  remembered: ReturnType<typeof carriedOver>;
}

function answersFor(farmId: string, headers: string): Setting<Answers> {
  return farmSetting(farmId, `importAnswers/${headers}`);
}

export async function openChosenFile(
  device: Device,
  farmId: string,
  { name, size = 0, uri }: DocumentPickerAsset,
  onProgress: OnProgress,
): Promise<ChosenFile> {
  checkSheetSize(size);
  const sheets = await readSheets(await readPicked(uri), onProgress);
  const headers = await headersOf(sheets);
  const remembered = await device.store.read((sql) => answersFor(farmId, headers).read(sql));
  onProgress(1);
  return { id: device.newId(), name, sheets, headers, remembered: carriedOver(remembered ?? {}) };
}

export function rememberAnswers(
  device: Device,
  farmId: string,
  { headers }: ChosenFile,
  answers: Answers,
): Promise<void> {
  const kept = carriedOver(answers);
  return device.store.write((sql) =>
    answersFor(farmId, headers).write(sql, { ...kept.answers, ...kept.offers }),
  );
}
