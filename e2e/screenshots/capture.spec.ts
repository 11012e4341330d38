import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { SCREEN_STATES, showScreenState } from '../support/screenStates';

const MAX_SCROLL_DISTANCE = 2400;

for (const name of Object.keys(SCREEN_STATES)) {
  test(`${name} renders`, async ({ app, page, viewport }, { project }) => {
    const directory = project.name.replace('-', '/');
    await showScreenState(app, name);
    await expect(page.getByText('Something went wrong')).toHaveCount(0);
    await page.screenshot({ path: `${directory}/${name}.png` });

    const scrollDistance = Math.min(await page.evaluate(measureScrollDistance), MAX_SCROLL_DISTANCE);
    if (scrollDistance === 0) return;
    await page.setViewportSize({ width: viewport.width, height: viewport.height + scrollDistance });
    await page.waitForTimeout(600);
    await page.screenshot({ path: `${directory}/full-length/${name}.png` });
  });
}

function measureScrollDistance() {
  const distances = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...distances);
}
