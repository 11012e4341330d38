import { expect } from '@playwright/test';
import { journey } from '../support/fixtures';
import { SAMPLE } from '../support/sampleOrders';

journey.beforeEach(({ app }) => app.launchApp());

journey(
  'a reader follows a Breaking summary sentence to its place in the full text',
  async ({ app, page }) => {
    await app.pressButton(/^Breaking/);
    await page.getByRole('link', { name: 'does not change who qualifies' }).click();
    const citedText = await page.getByTestId('highlight').first().innerText();

    await app.pressButton('Show in full text');

    await expect(page.getByText('Check the source')).toHaveCount(0);
    await expect(page.getByTestId('highlight').filter({ hasText: citedText })).toBeInViewport();
  },
);

journey('a reporter moves through the map to a revoked order', async ({ app }) => {
  await app.openOrder(SAMPLE.trade);
  await app.pressButton('View map');

  await app.pressButton(new RegExp(`^This order revokes EO ${SAMPLE.revoked}`));

  await expect(app.getText(`Revoked by EO ${SAMPLE.trade}`)).toBeVisible();
});

journey('a tap on the pulse opens the nearest week', async ({ app, page }) => {
  await page.getByRole('slider').tap();

  await expect(app.getButton(/^Remove filter: (Published|This year)/)).toBeVisible();
});

journey('a tap on the backdrop closes a sheet and frees the screen', async ({ app, page }) => {
  await app.openOrder(SAMPLE.trade);
  await app.pressButton(/^Impact 4/);
  await app.getButton('Close').click({ trial: true });

  await page.touchscreen.tap(190, 60);

  await expect(app.getButton('Read official document')).toBeVisible();
});
