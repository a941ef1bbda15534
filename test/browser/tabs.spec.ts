import { expect, test } from '../support/browser/fixtures';
import { phoneOn } from '../support/browser/phone';
import { openForm, saveForm } from '../support/browser/recording';
import { testFarm } from '../support/test-farm';

test('a second tab takes over with the half-filled form, and asks before it drops an edit', async ({
  app,
  host,
  server,
  context,
}) => {
  const { device, record } = await testFarm();
  const opening = await record('2025-03-01', 'opening', 20);
  await app.start({ device });
  await openForm(app, 'Death');
  await app.field('Head').fill('3');

  const second = phoneOn(await context.newPage(), host, server);
  await second.open();
  await second.button('Use it here').click();
  await expect(app.text('open in another tab')).toBeVisible();
  await openForm(second, 'Death');
  await expect(second.field('Head')).toHaveValue('3');
  await saveForm(second);
  await second.open(`/records/${opening.id}/edit`);
  await second.field('Head').fill('25');

  await app.button('Use it here').click();
  await expect(app.text('A form there has not been saved.')).toBeVisible();
  await app.answer('Cancel');
  await expect(second.field('Head')).toHaveValue('25');
  await app.open();
  await app.button('Use it here').click();
  await app.answer('Discard');
  await expect(app.field('17 head on hand')).toBeVisible();

  await expect(second.text('open in another tab')).toBeVisible();
  await app.page.close();
  await second.button('Use it here').click();
  await expect(second.field('Head')).toHaveValue('20');
});
