import type { Device } from '@stockbook/device/device';
import { farmSetting, type Setting } from '@stockbook/device/store/settings';
import type { Answers } from '@stockbook/domain/import/file-question';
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
  /** What the user answered for the last file with these headers. */
  remembered: ReturnType<typeof carriedOver>;
}

function answersFor(farmId: string, sheets: readonly Sheet[]): Setting<Answers> {
  return farmSetting(farmId, `importAnswers/${headersOf(sheets)}`);
}

export async function openChosenFile(
  device: Device,
  farmId: string,
  { name, size = 0, uri }: DocumentPickerAsset,
): Promise<ChosenFile> {
  checkSheetSize(size);
  const sheets = await readSheets(await readPicked(uri));
  const remembered = await device.store.read((sql) => answersFor(farmId, sheets).read(sql));
  return { id: device.newId(), name, sheets, remembered: carriedOver(remembered ?? {}) };
}

export function rememberAnswers(
  device: Device,
  farmId: string,
  { sheets }: ChosenFile,
  answers: Answers,
): Promise<void> {
  const kept = carriedOver(answers);
  return device.store.write((sql) =>
    answersFor(farmId, sheets).write(sql, { ...kept.answers, ...kept.offers }),
  );
}
