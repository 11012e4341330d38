import { normalizeNote } from './note';

test('a note is trimmed', () => {
  expect(normalizeNote(' \n Ask payroll\t ')).toBe('Ask payroll');
});

test('leading spaces do not count toward the limit', () => {
  expect(normalizeNote(`   ${'a'.repeat(501)}`)).toHaveLength(500);
});

test.each(['😀', '👍🏽', '🇺🇸', '👨‍👩‍👧'])('%s at the limit is left out whole', (emoji) => {
  const start = 'a'.repeat(501 - emoji.length);

  expect(normalizeNote(start + emoji)).toBe(start);
});
