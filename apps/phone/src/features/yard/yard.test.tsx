import { addAnimal } from '@stockbook/device/animals/save-animal';
import { readRun, startRun } from '@stockbook/device/animals/yard-run';
import { animalName } from '@stockbook/domain/animals/tags';
import { screen } from '@testing-library/react-native';
import { eidOf, taggedSteers } from '../../../../../test/support/tagged-steers';
import { fill, press, renderApp } from '../../../test/render-app';

async function weighing() {
  const { device, farmId, steers, north } = await taggedSteers();
  await addAnimal(device, farmId, { vid: '12', vidColour: 'red' });
  await startRun(device, farmId, { kind: 'weighing', stockTypeId: steers, locationId: north });
  await renderApp({ device, path: '/yard' });
  let text = '';
  return {
    device,
    /** A phone gives the whole of the unseen field's text, often several keys on. */
    type: (keys) => fill('Tag reader', (text = keys === '\b' ? text.slice(0, -1) : text + keys)),
    onDisk: async () =>
      (await readRun(device, farmId)).readings.map(
        ({ now, weightMilli }) => `${animalName(now.animal)}: ${weightMilli / 1000}`,
      ),
  };
}

test('a shared visual tag waits with its weight while the race goes on', async () => {
  const { type, onDisk } = await weighing();
  await type(`${eidOf(1)}\n359`);
  await type('\b');
  await type(`1\n12\n362${eidOf(3).slice(0, 7)}`);
  await type(`${eidOf(3).slice(7)}\n353\n`);
  expect(await screen.findByText('353.0 kg')).toBeVisible();
  expect(screen.getByText('Which 12, 362.0 kg?')).toBeVisible();

  await press(/Red 12/);
  expect(await screen.findByText('3 read, average 355.3 kg')).toBeVisible();
  expect(await onDisk()).toEqual(['Yellow 1: 351', 'Yellow 3: 353', 'Red 12: 362']);
});

test('a slipped weight is asked about before the run is saved', async () => {
  const { type, onDisk } = await weighing();
  await type(`${eidOf(1)}\n351\n${eidOf(2)}\n35\n`);
  await screen.findByText('35.0 kg');
  await press('Finish');
  await press('Save');
  expect(await screen.findByText('Tag Yellow 2 is down as 35.0 kg.')).toBeVisible();
  expect(await onDisk()).toHaveLength(2);
});

test('a reading that the disk refuses is shown, and its weight goes to no other animal', async () => {
  const { device, type, onDisk } = await weighing();
  await type(`${eidOf(1)}\n351\n`);
  await screen.findByText('351.0 kg');
  const refuseWrites = (on) => device.store.read((sql) => sql.exec(`PRAGMA query_only = ${on}`));
  await refuseWrites(true);
  await type(`${eidOf(2)}\n352\n`);
  expect(await screen.findByText(`Not saved: ${eidOf(2)}, 352.0 kg`)).toBeVisible();
  await refuseWrites(false);
  expect(await onDisk()).toEqual(['Yellow 1: 351']);

  await press('Try again');
  expect(await screen.findByText('2 read, average 351.5 kg')).toBeVisible();
  expect(await onDisk()).toEqual(['Yellow 1: 351', 'Yellow 2: 352']);
});
