import { expect } from '@playwright/test';
import { journey } from '../support/fixtures';
import { SAMPLE } from '../support/sampleOrders';

journey.beforeEach(({ app }) => app.launchApp());

async function scrollToOlderOrder(app) {
  await app.openTab('Browse');
  await app.getButton(/EO 90041/).hover();
  const card = app.getButton(/EO 90031/);
  await app.page.mouse.wheel(0, 1800);
  await expect(card).toBeInViewport();
  return card;
}

journey('an importer opens the Trade tile and gets as many orders as it counted', async ({ app, page }) => {
  const tile = app.getButton(/^Trade, /);
  const [expectedCount] = /\d+ orders/.exec(await tile.getAttribute('aria-label'));

  await tile.click();

  await expect(page.getByTestId('result-count')).toHaveText(expectedCount);
});

journey('a federal employee filters for major orders that affect them', async ({ app, page }) => {
  await app.openTab('Browse');
  await app.pressButton('Filters');
  for (const name of ['Federal employees', '4 Major', '5 Broad']) await app.toggleCheckbox(name);

  await app.pressButton(/^Apply/);

  await expect(page.getByTestId('result-count')).toHaveText('1 order');
  await expect(app.getButton(new RegExp(SAMPLE.trade))).toBeVisible();
});

journey('the filter sheet keeps Apply above the home indicator', async ({ app, viewport }) => {
  await app.openTab('Browse');
  await app.pressButton('Filters');
  await app.getButton(/^Apply/).click({ trial: true });

  const { y, height } = await app.getButton(/^Apply/).boundingBox();

  expect(y + height).toBeLessThanOrEqual(viewport.height - 34);
});

journey('the scroll position survives opening an order', async ({ app }) => {
  const card = await scrollToOlderOrder(app);

  await card.click();
  await app.goBack();

  await expect(card).toBeInViewport();
});

journey('the scroll position survives a sync that adds orders', async ({ app, context, page }) => {
  const card = await scrollToOlderOrder(app);
  await app.editOrderPages((orderPage) => {
    orderPage.orders = [1, 2, 3, 4, 5].map((index) => ({
      ...orderPage.orders[0],
      documentNumber: `new-${index}`,
    }));
  });

  await context.setOffline(true);
  await app.waitForText('Offline');
  await context.setOffline(false);

  await expect(page.getByTestId('result-count')).toHaveText('47 orders');
  await expect(card).toBeInViewport();
});

journey('the list returns to the top when the query changes', async ({ app, page }) => {
  await scrollToOlderOrder(app);

  await page.getByRole('searchbox').fill('900');

  await expect(app.getButton(/EO 90041/)).toBeInViewport({ ratio: 0.9 });
});
