import { expect, test } from 'vitest';
import { FAULTS } from './faults';
import { backUp } from './operations';
import { expectWholeChanges, readBoth, rehearse } from './outcomes';
import { sceneForFile } from './scene';
import { sweep } from './sweep';

const scene = sceneForFile();

test.each(FAULTS)(
  'wherever %s fails in a backup, each change is whole or absent, and the next one completes it',
  async (_, fault) => {
    const rehearsal = await rehearse(scene, backUp);
    await scene.resetServer();
    await sweep(scene, { operation: backUp, fault }, async (phone, error) => {
      if (error) {
        expectWholeChanges(await readBoth(scene, phone), rehearsal);
        await phone.attempt(backUp);
      }
      expect(await readBoth(scene, phone)).toEqual(rehearsal.after);
      await scene.resetServer();
    });
  },
);
