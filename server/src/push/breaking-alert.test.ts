import { expect, test } from 'vitest';
import { buildBreakingAlert } from './breaking-alert.js';

const ORDER = {
  documentNumber: '2030-90001',
  eoNumber: 90001,
  title: 'Improving Harbor Signs',
  publishedAt: new Date('2030-03-06T11:00:00Z'),
};

test('an alert shows the order number and the official title', () => {
  expect(buildBreakingAlert(ORDER)).toMatchObject({
    title: 'Breaking: EO 90001',
    body: 'Improving Harbor Signs',
  });
});

test('an order without a number gets a generic alert title', () => {
  expect(buildBreakingAlert({ ...ORDER, eoNumber: null }).title).toBe('Breaking: New executive order');
});

test('an alert expires 72 hours after publication', () => {
  expect(buildBreakingAlert(ORDER).expiresAt).toEqual(new Date('2030-03-09T11:00:00Z'));
});

test('a title of 905 characters is not truncated', () => {
  const title = 'Improving the Nation’s '.padEnd(905, 'Harbor Signs ');

  expect(buildBreakingAlert({ ...ORDER, title }).body).toBe(title);
});

test('an oversized title is truncated between characters', () => {
  expect(buildBreakingAlert({ ...ORDER, title: `a${'𝐀'.repeat(905)}` }).body).toBe(`a${'𝐀'.repeat(449)}…`);
});
