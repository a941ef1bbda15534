import { readHerd } from '@stockbook/device/animals/read-herd';
import { animalsForTags } from '@stockbook/device/animals/save-animal';
import type { Device } from '@stockbook/device/device';
import { MOST_LISTED, type Reading, readingsOf } from '@stockbook/domain/animals/readings';
import { animalName, readTag } from '@stockbook/domain/animals/tags';
import { refuse } from '@stockbook/domain/values/refusal';
import { readTagFile } from '@stockbook/files/import/read-tag-file';
import { checkSheetSize } from '@stockbook/files/sheet/read-sheets';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { readPicked } from '@/platform/read-picked';
import type { RecordForm } from '../records/form/use-record-form';
import { idOf, type Keeper } from '../yard/race';
import { relisted } from './listed-values';

/** The animals on a record's form. */
export interface FormList extends Keeper {
  get: () => Reading[];
  set: (readings: readonly Reading[]) => void;
  /** Gives what in the file could not be listed. */
  addFile: (file: DocumentPickerAsset) => Promise<string[]>;
}

export function formList(device: Device, form: RecordForm): FormList {
  const {
    format,
    setup: { farm },
  } = form;
  const get = (): Reading[] => readingsOf(form.fields.getValues());
  const checkCount = (count: number): void => {
    if (count > MOST_LISTED)
      refuse('', `A record can list up to ${format.count(MOST_LISTED)} animals.`);
  };
  const set = (readings: readonly Reading[]): void => {
    checkCount(readings.length);
    form.set(relisted(form.fields.getValues(), readings, format));
  };
  const add = (readings: readonly Reading[]): void => {
    const byId = new Map(get().map((reading) => [reading.id, reading]));
    for (const { id, weightMilli } of readings)
      byId.set(id, { ...byId.get(id), id, ...(weightMilli && { weightMilli }) });
    set([...byId.values()]);
  };
  const find = async (tag: string): ReturnType<typeof animalsForTags> => {
    const read = readTag(tag);
    return animalsForTags(device, farm.id, ['problem' in read ? refuse('', read.problem) : read]);
  };

  return {
    get,
    set,
    async take(tag, animalId) {
      const [found] = animalId ? [] : await find(tag);
      const id = animalId ?? found?.animal?.id ?? '';
      const now = (await readHerd(device, farm.id)).get(id);
      if (!now) return { among: found?.among ?? [] };
      const before = get().find((reading) => reading.id === id);
      add([{ id }]);
      const reading = { now, isNew: now.status === 'unplaced', weightMilli: before?.weightMilli };
      return { reading, repeat: before !== undefined };
    },
    weigh(reading, weightMilli) {
      add([{ id: idOf(reading), weightMilli }]);
      return Promise.resolve({ ...reading, weightMilli });
    },
    remove(animalId) {
      set(get().filter(({ id }) => id !== animalId));
      return Promise.resolve();
    },
    async addFile({ size = 0, uri }) {
      checkSheetSize(size);
      const { tags, problems } = await readTagFile(await readPicked(uri), farm.weightUnit);
      checkCount(new Set(tags.map((tag) => tag.eid ?? animalName(tag))).size);
      const found = await animalsForTags(device, farm.id, tags);
      const rows = tags.map((tag, at) => ({ tag, id: found[at]?.animal?.id }));
      add(rows.flatMap(({ tag, id }) => (id ? { id, weightMilli: tag.weightMilli } : [])));
      const shared = rows.filter(({ id }) => !id);
      return [
        ...problems,
        ...shared.map(
          ({ tag }) => `Several animals have tag ${animalName(tag)}. Pick the right one.`,
        ),
      ];
    },
  };
}
