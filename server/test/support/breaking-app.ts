import { buildFakeReply, FakeLanguageModel } from '../../dev/fake-language-model.js';
import { createTestApp } from './test-app.js';

/** Makes every order a Breaking one about trade. */
export class FakeHighImpactModel extends FakeLanguageModel {
  override async requestCompletion(messages) {
    return {
      outcome: 'complete' as const,
      content: JSON.stringify({ ...buildFakeReply(messages), impactScore: 5, topics: ['trade'] }),
    };
  }
}

/** Like `createTestApp`, with one registered install and a model that makes every new order Breaking. */
export async function createBreakingApp({ config = {}, adapters = {} } = {}) {
  const testApp = await createTestApp({
    config,
    adapters: { languageModel: new FakeHighImpactModel(), ...adapters },
  });
  const registration = {
    installId: '5f0c2d1e-7b7a-4c55-9d0e-3a1b2c4d5e6f',
    token: 'ab'.repeat(32),
    topics: [],
  };
  await testApp.api.post('/push/register').send(registration).expect(204);

  const listAlertedOrders = () =>
    testApp.adapters.pushService.sentAlerts.map(({ alert }) => alert.documentNumber);
  return { ...testApp, listAlertedOrders };
}
