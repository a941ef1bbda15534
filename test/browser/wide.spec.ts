import { addNamed } from '@stockbook/device/setup/named-rows';
import { expect, test } from '../support/browser/fixtures';
import { expectToast } from '../support/browser/toasts';
import { testPhoto } from '../support/photos';
import { testFarm } from '../support/test-farm';

const DESK = { width: 1280, height: 800 };
const PHONE = { width: 320, height: 640 };

test.use({ viewport: DESK });

async function lambFarm() {
  const farm = await testFarm();
  const lambs = (date, kind, head) => farm.record(date, kind, head, { stockTypeId: farm.lambs });
  await lambs('2025-01-01', 'opening', 100);
  await lambs('2025-01-02', 'birth', 7);
  return { ...farm, death: await lambs('2025-01-03', 'death', 2) };
}

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('a list stays beside what it opens, by keyboard, link and Back', async ({ app, page }) => {
  const farm = await lambFarm();
  await app.start({ ...farm, path: `/records/${farm.death.id}` });
  const [died, born] = [app.button('2 Lambs died'), app.button('7 Lambs born')];
  await expect(died).toHaveAttribute('aria-current', 'true');
  await expect(page).toHaveURL(new RegExp(`${farm.death.id}$`));
  await page.goBack();
  await expect(app.text('A record opens here')).toBeVisible();

  await died.press('ArrowDown');
  await expect(born).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(born).toHaveAttribute('aria-current', 'true');
  await page.keyboard.press('Escape');
  await expect(born).toBeFocused();
  await expect(page).toHaveURL(/\/records$/);

  await born.click();
  await died.click();
  await app.button('Edit').click();
  await app.field('Head').fill('3');
  await app.button('Save').click();
  await expect(app.button('3 Lambs died')).toBeVisible();

  await app.tab('Stock');
  await app.tab('Reports');
  await expect(page).toHaveURL(/\/reports$/);
  await page.goBack();
  await expect(heading(page, 'Stock on hand')).toBeVisible();
});

test('a half-filled form outlasts a resize, and asks before it is left', async ({ app, page }) => {
  const farm = await lambFarm();
  for (const name of ['Ann', 'Bill'])
    await addNamed(farm.device, farm.farmId, 'contacts', { name, role: 'agent' });
  await app.start(farm);
  await app.tab('Contacts');
  await app.button('Ann').click();
  await app.button('Edit').click();
  await app.field('Name').fill('Annie');
  for (const size of [PHONE, DESK]) {
    await page.setViewportSize(size);
    await expect(app.button('Bill')).toBeVisible({ visible: size === DESK });
    await expect(app.field('Name')).toHaveValue('Annie');
  }
  for (const leave of [() => app.tab('Home'), () => app.tab('Reports')]) {
    await leave();
    await app.answer('Keep editing');
    await expect(app.field('Name')).toHaveValue('Annie');
  }
  await app.button('Bill').click();
  await app.answer('Discard');
  await expect(heading(page, 'Bill')).toBeVisible();
});

test('a dropped file goes where it belongs', async ({ app, page }) => {
  const drop = (name, content, type = '') =>
    page.evaluate(
      ([name, bytes, type]) => {
        const dataTransfer = new DataTransfer();
        dataTransfer.items.add(new File([new Uint8Array(bytes)], name, { type }));
        dispatchEvent(new DragEvent('drop', { dataTransfer, cancelable: true }));
      },
      [name, [...Buffer.from(content)], type],
    );
  const { bytes, mediaType } = await testPhoto();
  await app.start(await lambFarm());
  await drop('receipt.jpg', bytes, mediaType);
  await expect(heading(page, 'Open what it belongs to')).toBeVisible();
  await app.answer('OK');
  await drop('letter.docx', 'PK');
  await expect(heading(page, 'letter.docx cannot be dropped here')).toBeVisible();
  await app.answer('OK');

  await app.tab('Records');
  await app.button('2 Lambs died').click();
  await expect(heading(page, 'Attachments')).toBeVisible();
  await drop('receipt.jpg', bytes, mediaType);
  await expectToast(app, 'receipt.jpg attached');
  await drop('vet.pdf', '%PDF-1.4', 'application/pdf');
  await expect(app.button('vet.pdf')).toBeVisible();

  await drop('deaths.csv', 'Date,Kind,Stock type,Quantity\n2025-02-01,Death,Lambs,4\n');
  await expect(app.text('deaths.csv').first()).toBeVisible();
  await expect(page).toHaveURL(/\/import$/);

  const ring = '175,-40 175.01,-40 175.01,-40.01 175,-40';
  const polygon = `<Polygon><outerBoundaryIs><LinearRing><coordinates>${ring}</coordinates></LinearRing></outerBoundaryIs></Polygon>`;
  await drop('farm.kml', `<kml><Placemark><name>Swamp</name>${polygon}</Placemark></kml>`);
  await expect(app.text('Swamp').first()).toBeVisible();
  await expect(page).toHaveURL(/\/boundaries$/);
});

test('a toast covers no control, on a phone or at a desk', async ({ app, page }) => {
  const farm = await lambFarm();
  await app.start({ ...farm, path: `/records/${farm.death.id}` });
  for (const [size, head] of [
    [DESK, '3'],
    [PHONE, '4'],
  ] as const) {
    await page.setViewportSize(size);
    await app.button('Edit').click();
    await app.field('Head').fill(head);
    const covered = page.waitForFunction(() => {
      const toast = document.querySelector('[data-testid=toast]');
      if (!toast?.textContent.includes('Saved') || location.href.endsWith('edit')) return undefined;
      const { left, right, top, bottom } = toast.getBoundingClientRect();
      const under = [];
      for (let x = left + 1; x < right; x += 8)
        for (const y of [top + 1, bottom - 1]) under.push(...document.elementsFromPoint(x, y));
      return under.length > 0 && under.filter((each) => each.matches('button, input'));
    });
    await app.button('Save').click();
    expect(await (await covered).jsonValue()).toEqual([]);
  }
});
