import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Circle } from 'react-native-svg';
import { buildOrders } from '../../support/orders';
import { advanceTime, launchApp } from '../../support/testPhone';
import { getButton, listCardNumbers } from '../../support/userActions';

// Sunday, then Monday and Sunday of one week, then the next Monday.
const PUBLICATION_DATES = ['2030-02-17', '2030-02-18', '2030-02-24', '2030-02-25'];
const ORDERS = buildOrders(...PUBLICATION_DATES.map((publicationDate) => ({ publicationDate })));

const getDotX = (index) => screen.UNSAFE_getAllByType(Circle)[index].props.cx;
const getChart = () => screen.getByRole('adjustable');

async function performGesture(testId, x) {
  act(() => fireGestureHandler(getByGestureTestId(testId), [{ x }, { x }, { x }]));
  await advanceTime();
}

async function performAccessibilityActions(...actionNames) {
  for (const actionName of actionNames)
    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

test('acceptance 12: a week’s dot opens Browse with that week and the same count', async () => {
  await launchApp(ORDERS);

  await performGesture('pulse-tap', getDotX(1) + 4);

  expect(getButton('Remove filter: Published Feb 18 – Feb 24, 2030')).toBeOnTheScreen();
  expect(screen.getByTestId('result-count')).toHaveTextContent('2 orders');
});

test('dragging shows the week’s dates, count and running total', async () => {
  await launchApp(ORDERS);

  await performGesture('pulse-drag', getDotX(1));

  expect(screen.getByText('Feb 18 – Feb 24, 2030 2 orders · running total 3')).toBeOnTheScreen();
});

test('dragging onto a week gives a haptic tick', async () => {
  const phone = await launchApp(ORDERS);

  await performGesture('pulse-drag', getDotX(1));

  expect(phone.device.playSelectionHaptic).toHaveBeenCalled();
});

test('a screen reader steps back through the weeks', async () => {
  await launchApp(ORDERS);

  await performAccessibilityActions('decrement', 'decrement');

  expect(getChart()).toHaveAccessibilityValue({
    text: 'Feb 18 – Feb 24, 2030: 2 orders, highest impact 3, running total 3',
  });
});

test('a screen reader opens the selected week', async () => {
  await launchApp(ORDERS);

  await performAccessibilityActions('decrement', 'activate');

  expect(listCardNumbers()).toEqual([90004]);
});
