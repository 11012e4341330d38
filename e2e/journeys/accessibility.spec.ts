import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { journey } from '../support/fixtures';
import { showScreenState } from '../support/screenStates';

const STATE_NAMES = [
  'home-first-launch',
  'home-perspective',
  'home-busy-week',
  'browse-search',
  'filters-custom-dates',
  'detail-ready',
  'detail-source',
  'full-text-cited',
  'relations-graph',
  'saved-changed',
  'saved-delete',
  'note-editor',
  'settings-permission-denied',
  'settings-topics',
  'about-method',
];

for (const name of STATE_NAMES) {
  journey(`${name} has no serious axe violation`, async ({ app, page }) => {
    await showScreenState(app, name);

    // React Navigation's web build leaves hidden screens focusable; on a phone they are detached.
    const { violations } = await new AxeBuilder({ page }).exclude('[aria-hidden="true"]').analyze();

    const seriousViolations = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
    expect(seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  });
}
