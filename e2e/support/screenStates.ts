import type { AppPage } from './AppPage';
import { SAMPLE } from './sampleOrders';

type Step = (app: AppPage) => Promise<unknown>;

const launchApp =
  (settings = {}): Step =>
  (app) =>
    app.launchApp(settings);
const openTab =
  (name: string): Step =>
  (app) =>
    app.openTab(name);
const openOrder =
  (query: string): Step =>
  (app) =>
    app.openOrder(query);
const saveOrder =
  (query: string): Step =>
  (app) =>
    app.saveOrder(query);
const searchOrders =
  (query: string): Step =>
  (app) =>
    app.searchOrders(query);
const pressButton =
  (name: string | RegExp): Step =>
  (app) =>
    app.pressButton(name);
const toggleCheckbox =
  (name: string): Step =>
  (app) =>
    app.toggleCheckbox(name);
const typeNote =
  (note: string): Step =>
  (app) =>
    app.typeNote(note);
const waitForText =
  (text: string): Step =>
  (app) =>
    app.waitForText(text);
const goOffline: Step = (app) => app.goOffline();
const pressSecondSentence: Step = (app) => app.page.getByRole('link', { name: '§' }).nth(1).click();
const pickDates: Step = (app) => app.page.getByRole('radio', { name: 'Pick dates' }).click();
const scrollToStatusFilter: Step = (app) =>
  app.page.getByRole('checkbox', { name: 'Reinstated' }).scrollIntoViewIfNeeded();
const toggleAlerts: Step = (app) => app.page.getByRole('switch').click();
const failDetailRequests: Step = (app) => app.page.route('**/orders/*', (route) => route.abort());
const interruptSync: Step = (app) =>
  app.editOrderPages((page) =>
    Object.assign(page, { orders: page.orders.slice(0, 9), nextCursor: 'second-page' }),
  );
const failLaterPages: Step = (app) => app.page.route(/cursor=/, (route) => route.abort());
const corruptSavedOrders: Step = (app) =>
  app.page.addInitScript(() => localStorage.setItem('saved-orders', '{'));

const dragAcrossPulse: Step = async ({ page }) => {
  const chart = page.getByRole('slider');
  await chart.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await chart.dragTo(chart, {
    sourcePosition: { x: 40, y: 40 },
    targetPosition: { x: 200, y: 40 },
    steps: 12,
  });
};

const amendTradeOrder: Step = (app) =>
  app.editOrderPages(({ orders: [actor, target] }) => {
    target.legalStatus = 'amended';
    target.relations.push({ ...actor.relations[0], type: 'amends', toDoc: target.documentNumber });
  });

const NOTE = 'Ask our broker whether weekend inspections cover the March shipment.';
const savedWithNote = [
  launchApp(),
  saveOrder(SAMPLE.revoked),
  saveOrder(SAMPLE.trade),
  typeNote(NOTE),
  pressButton('Save note'),
];
const openMap = (query: string) => [launchApp(), openOrder(query), pressButton('View map')];
const openSettingsRow = (name: RegExp) => [launchApp(), openTab('Settings'), pressButton(name)];

/** The steps that lead to each screen and state. */
export const SCREEN_STATES: Record<string, Step[]> = {
  'home-first-launch': [launchApp(), waitForText('Activity Pulse')],
  'home-breaking': [
    launchApp({ scenario: 'breaking' }),
    pressButton('Got it'),
    pressButton(/more in Breaking/),
  ],
  'home-this-week': [launchApp({ scenario: 'this-week' }), pressButton('Got it')],
  'home-perspective': [launchApp({ scenario: 'perspective' }), pressButton('Got it')],
  'home-busy-week': [launchApp({ scenario: 'busy-week' }), pressButton('Got it')],
  'home-january': [launchApp({ scenario: 'january' }), pressButton('Got it')],
  'home-unrated': [launchApp({ scenario: 'unrated' }), pressButton('Got it')],
  'home-pulse-drag': [launchApp({ scenario: 'perspective' }), pressButton('Got it'), dragAcrossPulse],
  'home-loading': [launchApp({ fault: 'timeout' })],
  'home-server-empty': [launchApp({ fault: 'empty' }), waitForText('No orders yet')],
  'home-first-sync-failed': [launchApp({ fault: '500' }), waitForText('Retry')],
  'home-first-launch-offline': [launchApp({ connection: 'offline' })],
  'home-sync-interrupted': [interruptSync, failLaterPages, launchApp(), waitForText('Load the rest')],
  'browse-list': [launchApp(), openTab('Browse'), waitForText('Newest first')],
  'browse-search': [launchApp(), searchOrders('small business')],
  'browse-no-matches': [launchApp(), searchOrders('zeppelin')],
  'browse-filtered': [launchApp(), pressButton(/^Trade, /)],
  'browse-offline': [launchApp(), goOffline, openTab('Browse')],
  'browse-sort': [launchApp(), openTab('Browse'), pressButton(/^Sort/)],
  'filters-draft': [
    launchApp(),
    openTab('Browse'),
    pressButton('Filters'),
    toggleCheckbox('Federal employees'),
    toggleCheckbox('4 Major'),
    toggleCheckbox('5 Broad'),
  ],
  'filters-custom-dates': [
    launchApp(),
    openTab('Browse'),
    pressButton('Filters'),
    pickDates,
    scrollToStatusFilter,
  ],
  'detail-ready': [launchApp(), openOrder(SAMPLE.breaking), waitForText('Key dates')],
  'detail-revoked': [launchApp(), openOrder(SAMPLE.revokedInNotes)],
  'detail-pending': [launchApp(), openOrder(SAMPLE.pending)],
  'detail-failed-summary': [launchApp(), openOrder(SAMPLE.failed)],
  'detail-long-title': [launchApp(), openOrder(SAMPLE.longTitle)],
  'detail-unnumbered': [launchApp(), openOrder(SAMPLE.unnumbered)],
  'detail-no-pdf': [launchApp(), openOrder(SAMPLE.noPdf)],
  'detail-offline': [launchApp(), goOffline, openOrder(SAMPLE.trade)],
  'detail-request-failed': [failDetailRequests, launchApp(), openOrder(SAMPLE.similar)],
  'detail-from-relation': [...openMap(SAMPLE.breaking), pressButton(/^This order revokes EO 90015/)],
  'detail-rubric': [launchApp(), openOrder(SAMPLE.trade), pressButton(/^Impact 4/)],
  'detail-source': [launchApp(), openOrder(SAMPLE.breaking), pressSecondSentence],
  'full-text-cited': [
    launchApp(),
    openOrder(SAMPLE.breaking),
    pressSecondSentence,
    pressButton('Show in full text'),
  ],
  'full-text-image-annex': [
    launchApp(),
    openOrder(SAMPLE.imageAnnex),
    pressButton('Read the full text here'),
  ],
  'relations-graph': openMap(SAMPLE.breaking),
  'relations-timeline': openMap(SAMPLE.reinstated),
  'relations-list': openMap(SAMPLE.manyRelations),
  'relations-empty': openMap(SAMPLE.unrelated),
  'relations-wording': [...openMap(SAMPLE.manyRelations), pressButton(/^See the wording/)],
  'saved-empty': [launchApp(), openTab('Saved')],
  'saved-changed': [
    ...savedWithNote,
    amendTradeOrder,
    launchApp(),
    openTab('Saved'),
    waitForText('Changed since'),
  ],
  'saved-delete': [...savedWithNote, pressButton(/^Delete EO/)],
  'saved-unreadable': [corruptSavedOrders, launchApp(), openTab('Saved')],
  'note-editor': [launchApp(), saveOrder(SAMPLE.trade), typeNote(NOTE)],
  'note-too-long': [
    launchApp(),
    saveOrder(SAMPLE.trade),
    typeNote(`${NOTE} `.repeat(8)),
    pressButton('Save note'),
  ],
  'settings-list': [launchApp(), openTab('Settings'), toggleAlerts],
  'settings-permission-denied': [launchApp({ permission: 'denied' }), openTab('Settings'), toggleAlerts],
  'settings-topics': [
    ...openSettingsRow(/^Followed topics/),
    toggleCheckbox('Trade'),
    toggleCheckbox('Labor'),
  ],
  'settings-clear-cache': openSettingsRow(/^Clear cache/),
  'about-method': openSettingsRow(/^Summaries and/),
  'about-data-source': openSettingsRow(/^Data source/),
  'about-privacy': openSettingsRow(/^Privacy/),
  'about-independence': openSettingsRow(/^Independence/),
};

const ANIMATION_DURATION_MS = 900;

export async function showScreenState(app: AppPage, name: string) {
  for (const runStep of SCREEN_STATES[name]) await runStep(app);
  await app.page.waitForTimeout(ANIMATION_DURATION_MS);
}
