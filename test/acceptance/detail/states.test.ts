import { screen } from '@testing-library/react-native';
import { buildOrder } from '../../support/orders';
import { launchApp } from '../../support/testPhone';
import { getButton, openOrder, openTab, pressButton, pressElement } from '../../support/userActions';

async function showOrder(options = {}) {
  const phone = await launchApp([buildOrder(options)]);
  await openTab('Browse');
  await pressElement(screen.getByTestId('order-card'));
  return phone;
}

function buildRegeneratedOrder() {
  const order = buildOrder({ action: 'replace every buoy' });
  order.summary.generatedAt = '2030-03-07T00:00:00.000Z';
  return order;
}

test('a pending summary shows "Summary in progress" with the official abstract', async () => {
  await showOrder({ impactScore: null, abstract: 'An order about signs.' });

  expect(screen.getByText('Summary in progress')).toBeOnTheScreen();
  expect(screen.getByText('An order about signs.')).toBeOnTheScreen();
});

test('a pending summary without an abstract offers the full text', async () => {
  await showOrder({ impactScore: null });

  await pressButton('Read the full text here');

  expect(screen.getByText(/shall repaint harbor signs/)).toBeOnTheScreen();
});

test('a failed summary says why it is not shown', async () => {
  await showOrder({ summary: { ...buildOrder({ impactScore: null }).summary, status: 'failed' } });

  expect(screen.getByText(/haven’t been able to make a reliable one/)).toBeOnTheScreen();
});

test('an order without text keeps its official link', async () => {
  await showOrder({ impactScore: null, paragraphs: [] });

  expect(screen.getByText('The text isn’t available here yet.')).toBeOnTheScreen();
  expect(getButton('Read official document')).toBeEnabled();
});

test('an order without a PDF has no PDF button', async () => {
  await showOrder({ pdfUrl: null });

  expect(screen.queryByText('PDF')).toBeNull();
});

test('an order without a number is called unnumbered', async () => {
  await showOrder({ eoNumber: null, signingDate: null });

  expect(screen.getByText('Unnumbered')).toBeOnTheScreen();
});

test('image annexes are said to be in the PDF', async () => {
  await showOrder({ hasImages: true });

  expect(screen.getByText(/They are in the PDF/)).toBeOnTheScreen();
});

test('offline, the image notice offers no PDF link', async () => {
  const phone = await showOrder({ hasImages: true });
  expect(getButton('Open the PDF')).toBeOnTheScreen();

  await phone.setIsOnline(false);

  expect(screen.queryByText('Open the PDF')).toBeNull();
});

test('a 905-character title is collapsed until the user expands it', async () => {
  const title = 'Sign '.repeat(180) + 'Rules';
  await showOrder({ title });
  expect(screen.queryByText(title)).toBeNull();

  await pressButton('Show full title');

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a phone without a browser gets an explanation', async () => {
  const phone = await showOrder();
  phone.device.openInAppBrowser.mockRejectedValue(new Error('No matching browser activity found'));

  await pressButton('Read official document');

  expect(screen.getByText(/Install or turn on a web browser/)).toBeOnTheScreen();
});

test('offline, both official buttons say "Needs connection"', async () => {
  const phone = await showOrder();

  await phone.setIsOnline(false);

  expect(getButton('Read official document. Needs connection')).toBeDisabled();
  expect(getButton('PDF. Needs connection')).toBeDisabled();
});

test('a failed detail request keeps the cached summary', async () => {
  const phone = await launchApp();
  phone.fault = '500';

  await openOrder();

  expect(screen.getByText('Couldn’t load the sources.')).toBeOnTheScreen();
  expect(screen.getByText(buildOrder().summary.plainSummary)).toBeOnTheScreen();
});

test('"Try again" loads the sources after a failed detail request', async () => {
  const phone = await launchApp();
  phone.fault = '500';
  await openOrder();
  phone.fault = 'none';

  await pressButton('Try again');

  expect(screen.getAllByRole('link', { name: /§/ })).toHaveLength(2);
});

test('a current detail is not requested again after a relaunch', async () => {
  const phone = await showOrder();

  await phone.relaunchApp();
  await openOrder();

  expect(phone.listRequestedPaths().filter((path) => path === '/orders/2030-90001')).toHaveLength(1);
});

test('a regenerated summary gets its own citations', async () => {
  const phone = await showOrder();
  phone.server.storeOrders([buildRegeneratedOrder()]);

  await phone.returnToForeground();
  await pressElement(screen.getByRole('link', { name: /replace every buoy/ }));

  expect(screen.getByTestId('highlight')).toHaveTextContent('Each agency head shall replace every buoy.');
});

test('a regenerated summary is never paired with the old citations', async () => {
  const phone = await showOrder();
  phone.server.storeOrders([buildRegeneratedOrder()]);
  phone.failRequests('/orders/2030-90001');

  await phone.returnToForeground();

  expect(screen.getByText(/replace every buoy/)).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: /§/ })).toBeNull();
});

test('a detail that is older than the list can be requested again', async () => {
  const phone = await launchApp();
  phone.fetch.mockImplementation(async () =>
    Response.json(buildOrder({ updatedAt: new Date(0).toISOString() })),
  );

  await openOrder();

  expect(getButton('Try again')).toBeOnTheScreen();
});
