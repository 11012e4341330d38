import { buildOrder } from '../../test/support/orders';
import { describeStatus } from './describeStatus';

const buildReinstatedOrder = (source) =>
  buildOrder({
    legalStatus: 'reinstated',
    statusCause: { documentNumber: '2030-90002', eoNumber: 90002, source },
  });

test('an order without a recorded change is not called in force', () => {
  expect(describeStatus(buildOrder(), undefined)).toEqual({
    headline: 'No revocation recorded',
    caveat: 'Court rulings are not tracked.',
  });
});

test('a status from a note alone is attributed to the notes', () => {
  expect(describeStatus(buildReinstatedOrder('disposition_notes'), undefined).caveat).toContain(
    'according to the Federal Register’s notes',
  );
});

test('a cause that was itself revoked is mentioned', () => {
  const cause = buildOrder({ legalStatus: 'revoked' });

  expect(describeStatus(buildReinstatedOrder('text'), cause).caveat).toContain(
    'That order was itself later revoked.',
  );
});
