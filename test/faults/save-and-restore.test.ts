import { expect, test } from 'vitest';
import { FAULTS, fullDisk } from './faults';
import { restore, SAVES } from './operations';
import { readPhone, rehearse } from './outcomes';
import { sceneForFile } from './scene';
import { sweep } from './sweep';

const scene = sceneForFile();

test.each(Object.entries(SAVES))(
  'wherever saving %s fails, it says so, leaves nothing, and can be tried again',
  async (_, operation) => {
    const { before, after } = await rehearse(scene, operation);
    await sweep(scene, { operation, fault: fullDisk }, async (phone, error) => {
      if (error) {
        expect(error.message).toMatch(/^Not saved: this device’s storage is full/);
        expect(await readPhone(phone)).toEqual(before.phone);
        await phone.attempt(operation);
      }
      expect(await readPhone(phone)).toEqual(after.phone);
    });
  },
);

test.each([...FAULTS, ['a new phone’s SQLite', fullDisk, true]])(
  'wherever %s fails in a restore, the phone is as it was, and can try again',
  async (_, fault, onNewPhone = false) => {
    const start = onNewPhone ? { ...scene, image: undefined } : scene;
    const { before, after } = await rehearse(start, restore);
    await sweep(start, { operation: restore, fault }, async (phone, error) => {
      if (error) {
        expect(await readPhone(phone)).toEqual(before.phone);
        await phone.attempt(restore);
      }
      expect(await readPhone(phone)).toEqual(after.phone);
    });
  },
);
