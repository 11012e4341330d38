import { expect, type Page } from '@playwright/test';
import { API_PORT } from './ports';

/** The user's actions on the browser preview. */
export class AppPage {
  constructor(
    readonly page: Page,
    private readonly fontScale: number,
  ) {}

  /** `settings` are those of dev/devSettings.ts. */
  async launchApp(settings = {}) {
    await this.page.goto(
      `/?${new URLSearchParams({ apiPort: API_PORT, fontScale: String(this.fontScale), ...settings })}`,
    );
    await expect(this.page.getByRole('tab', { name: 'Home' })).toBeVisible();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).first();
  }

  /** Inactive tabs stay in the page, so their text is excluded. */
  getText(text: string | RegExp) {
    const active = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text).and(active).filter({ visible: true }).first();
  }

  async waitForText(text: string | RegExp) {
    await expect(this.getText(text)).toBeVisible();
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async toggleCheckbox(name: string) {
    await this.page.getByRole('checkbox', { name, exact: true }).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async goBack() {
    await this.page.getByLabel(/back$/).filter({ visible: true }).last().click();
  }

  async searchOrders(query: string) {
    await this.openTab('Browse');
    await this.page.getByRole('searchbox').fill(query);
  }

  /** `query` is the order's number or a part of its title. */
  async openOrder(query: string) {
    await this.searchOrders(query);
    await this.pressButton(new RegExp(query));
    await this.waitForText('In plain language');
  }

  async saveOrder(query: string) {
    await this.openOrder(query);
    await this.pressButton('Save order');
    await this.goBack();
    await this.openTab('Saved');
  }

  async typeNote(note: string) {
    await this.pressButton('Add a note');
    await this.page.getByRole('textbox', { name: 'Note' }).fill(note);
  }

  async goOffline() {
    await this.waitForText('Activity Pulse');
    await this.page.context().setOffline(true);
    await this.waitForText('Offline — showing data from');
  }

  /** Applies `editPage` to each answer of GET /orders. */
  async editOrderPages(editPage: (page) => void) {
    await this.page.route(
      (url) => url.pathname === '/orders',
      async (route) => {
        const response = await route.fetch({ url: `http://127.0.0.1:${API_PORT}/orders` });
        const json = await response.json();
        editPage(json);
        await route.fulfill({ response, json });
      },
    );
  }
}
