import { expect } from '@playwright/test';
import { journey } from '../support/fixtures';
import { SAMPLE } from '../support/sampleOrders';

journey.beforeEach(({ app }) => app.launchApp());

journey('a note is still there after an offline relaunch', async ({ app }) => {
  await app.saveOrder(SAMPLE.trade);
  await app.typeNote('Call the broker');
  await app.pressButton('Save note');

  await app.launchApp({ connection: 'offline' });
  await app.openTab('Saved');

  await expect(app.getButton('Edit note: Call the broker')).toBeVisible();
});

journey('the whole archive is searchable after an offline relaunch', async ({ app }) => {
  await app.openTab('Settings');
  await app.waitForText(/^Updated/);

  await app.launchApp({ connection: 'offline' });
  await app.searchOrders('lighthouses');

  await expect(app.getButton(/EO 90001/)).toBeVisible();
});

journey('the server accepts turning alerts on and off', async ({ app, page }) => {
  const responses = [];
  page.on('response', (response) => {
    if (response.url().includes('/push/'))
      responses.push(`${response.request().method()} ${response.status()}`);
  });
  await app.openTab('Settings');

  await page.getByRole('switch').check();
  await page.getByRole('switch').uncheck();

  await expect.poll(() => responses).toEqual(['POST 204', 'DELETE 204']);
});
