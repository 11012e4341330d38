import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { InstallEntity } from '../../src/push/install.entity.js';
import { createPushService } from '../../src/push/native-push-service.js';
import { createTestApp } from '../support/test-app.js';

const REGISTRATION = { installId: randomUUID(), token: 'ab12cd34', topics: ['trade'] };

async function createRegistrationApp(options = {}) {
  const { api, dataSource } = await createTestApp(options);
  return {
    api,
    registerInstall: (fields = {}) => api.post('/push/register').send({ ...REGISTRATION, ...fields }),
    findInstalls: () => dataSource.manager.find(InstallEntity),
  };
}

test('registering twice stores one install', async () => {
  const { registerInstall, findInstalls } = await createRegistrationApp();

  await registerInstall().expect(204);
  await registerInstall().expect(204);

  expect(await findInstalls()).toEqual([REGISTRATION]);
});

test.each([{ token: 'device-1:APA91b_X' }, { topics: ['energy', 'health'] }, { topics: [] }])(
  'registering again with %j updates the install',
  async (fields) => {
    const { registerInstall, findInstalls } = await createRegistrationApp();
    await registerInstall();

    await registerInstall(fields).expect(204);

    expect(await findInstalls()).toEqual([{ ...REGISTRATION, ...fields }]);
  },
);

test.each([
  ['an uppercase APNs token with whitespace', { token: ' AB12CD34\n' }],
  ['an uppercase installId', { installId: REGISTRATION.installId.toUpperCase() }],
  ['a repeated topic', { topics: ['trade', 'trade'] }],
])('%s is normalized', async (_description, fields) => {
  const { registerInstall, findInstalls } = await createRegistrationApp();

  await registerInstall(fields).expect(204);

  expect(await findInstalls()).toEqual([REGISTRATION]);
});

test('a token belongs to the install that registered it last', async () => {
  const { registerInstall, findInstalls } = await createRegistrationApp();
  const installId = randomUUID();
  await registerInstall();

  await registerInstall({ installId }).expect(204);

  expect(await findInstalls()).toEqual([{ ...REGISTRATION, installId }]);
});

test('concurrent registrations of one token all succeed and leave one install', async () => {
  const { registerInstall, findInstalls } = await createRegistrationApp();

  await Promise.all(
    Array.from({ length: 40 }, () => registerInstall({ installId: randomUUID() }).expect(204)),
  );

  expect(await findInstalls()).toHaveLength(1);
});

test.each([
  ['a missing installId', { installId: undefined }, 'installId'],
  ['an installId that is not a UUID', { installId: 'phone-1' }, 'installId'],
  ['an empty token', { token: '' }, 'token'],
  ['a token with a NUL byte', { token: 'ab\0cd' }, 'token'],
  ['a token of 1025 characters', { token: 'a'.repeat(1025) }, 'token'],
  ['topics that are not an array', { topics: 'trade' }, 'topics'],
  ['an unknown topic', { topics: ['trade', 'astrology'] }, 'topics.1'],
  ['an additional field', { platform: 'ios' }, 'platform'],
])('%s gets 400 with the name of the field', async (_description, fields, fieldName) => {
  const { registerInstall } = await createRegistrationApp();

  const { body } = await registerInstall(fields).expect(400);

  expect(body.message).toEqual([expect.stringContaining(fieldName)]);
});

test('malformed JSON gets 400', async () => {
  const { api } = await createRegistrationApp();

  await api.post('/push/register').type('json').send('{"installId":').expect(400);
});

test('a request without a body gets 400', async () => {
  const { api } = await createRegistrationApp();

  await api.post('/push/register').expect(400);
});

test('an oversized body gets 413', async () => {
  const { registerInstall } = await createRegistrationApp();

  await registerInstall({ token: 'a'.repeat(20_000) }).expect(413);
});

test.each([
  ['a valid registration', 503, {}],
  ['an invalid registration', 400, { topics: ['astrology'] }],
])('without credentials, %s gets %i and is not stored', async (_description, status, fields) => {
  const adapters = { pushService: createPushService({}) };
  const { registerInstall, findInstalls } = await createRegistrationApp({ adapters });

  await registerInstall(fields).expect(status);

  expect(await findInstalls()).toEqual([]);
});

test('a registration over the rate limit gets 429', async () => {
  const { registerInstall } = await createRegistrationApp({ config: { rateLimitPerMinute: 1 } });
  await registerInstall().expect(204);

  await registerInstall().expect(429);
});

test('DELETE removes only the named install', async () => {
  const { api, registerInstall, findInstalls } = await createRegistrationApp();
  const installId = randomUUID();
  await registerInstall();
  await registerInstall({ installId, token: 'ef56' });

  await api.delete(`/push/register/${installId}`).expect(204);

  expect(await findInstalls()).toEqual([REGISTRATION]);
});

test('DELETE of an unknown install succeeds', async () => {
  const { api } = await createRegistrationApp();

  await api.delete(`/push/register/${randomUUID()}`).expect(204);
});

test('DELETE with an installId that is not a UUID gets 400 with the name of the parameter', async () => {
  const { api } = await createRegistrationApp();

  const { body } = await api.delete('/push/register/phone-1').expect(400);

  expect(body.message).toEqual([expect.stringContaining('installId')]);
});
