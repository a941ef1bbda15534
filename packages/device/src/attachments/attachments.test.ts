import { expect, test } from 'vitest';
import { reconcileRecord } from '../../../../test/support/reconcile-record';
import { testFarm } from '../../../../test/support/test-farm';
import { deleteRecord } from '../records/save-record';
import { attachmentsOf } from './read-attachments';
import { attachContact, attachMedia, attachNote, editAttachmentText } from './save-attachment';
import { addNamed } from '../setup/named-rows';

test('a reconciled record takes notes and contacts, and a deleted one does not', async () => {
  const { device, farmId, record } = await testFarm();
  const purchase = await record('2025-01-01', 'purchase', 20, {
    priceMode: 'total',
    totalCents: 100,
  });
  const on = ({ id }) => ({ parentType: 'transaction', parentId: id });
  await reconcileRecord(device, farmId, purchase.id);
  const vet = await addNamed(device, farmId, 'contacts', { name: 'River Vets', role: 'vet' });
  await attachContact(device, farmId, on(purchase), vet.id);
  await attachContact(device, farmId, on(purchase), vet.id);
  const note = await attachNote(device, farmId, on(purchase), ' Two were lame. ');

  expect(note.text).toBe('Two were lame.');
  expect(await attachmentsOf(device, farmId, purchase.id)).toHaveLength(2);
  await expect(editAttachmentText(device, farmId, note.id, ' ')).rejects.toThrow('Write the note.');
  const death = await record('2025-02-01', 'death', 1);
  await deleteRecord(device, farmId, death.id);
  await expect(attachNote(device, farmId, on(death), 'Cast')).rejects.toThrow('has been deleted');
});

test('newer photos hide no file, and a file that is renamed keeps its ending', async () => {
  const { device, farmId, north } = await testFarm();
  const add = (kind, text?) =>
    attachMedia(
      device,
      farmId,
      { parentType: 'location', parentId: north },
      { kind, text, bytes: new Uint8Array(9) },
    );
  const { id } = await add('file', 'scan.PDF');
  for (let photos = 0; photos < 3; photos++) await add('photo');
  const kinds = (await attachmentsOf(device, farmId, north, 2)).map(({ kind }) => kind);
  expect(kinds).toEqual(['photo', 'photo', 'file']);

  const rename = async (name) => (await editAttachmentText(device, farmId, id, name)).text;
  expect([await rename('Soil test 1.5'), await rename('Soil.pdf')]).toEqual([
    'Soil test 1.5.PDF',
    'Soil.pdf',
  ]);
});
