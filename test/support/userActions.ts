import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './testPhone';

type Name = string | RegExp;

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export const getButton = (name: Name) => screen.getByRole('button', { name });
export const pressButton = (name: Name) => pressElement(screen.getAllByRole('button', { name })[0]);
export const toggleCheckbox = (name: Name) => pressElement(screen.getByRole('checkbox', { name }));
export const selectRadio = (name: Name) => pressElement(screen.getByRole('radio', { name }));
export const confirmDialog = (label: string) => pressElement(screen.getByLabelText(label));

/** A tab's role is "button" on iOS and "tab" on Android. */
export const getTab = (name: string) => screen.getByRole(/button|tab/, { name });
export const openTab = (name: string) => pressElement(getTab(name));

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function openOrder(eoNumber = 90001) {
  await openTab('Browse');
  await pressButton(new RegExp(`EO ${eoNumber}`));
}

/** Pressing the active tab returns to its first screen. */
export const returnToTabRoot = openTab;

export async function saveOrder(eoNumber = 90001) {
  await openOrder(eoNumber);
  await pressButton('Save order');
  await openTab('Saved');
}

export async function addNote(note: string) {
  await pressButton('Add a note');
  await typeText('Note', note);
  await pressButton('Save note');
}

export async function followTopic(label: string) {
  await openTab('Settings');
  await pressButton(/^Followed topics/);
  await toggleCheckbox(label);
  await returnToTabRoot('Settings');
}

export async function clearCache() {
  await openTab('Settings');
  await pressButton('Clear cache');
  await confirmDialog('Clear');
}

const getRefreshControl = () => screen.getByTestId('refreshable-list').props.refreshControl;

export const isRefreshEnabled = () => getRefreshControl()?.props.enabled === true;

export async function pullToRefresh() {
  act(() => void getRefreshControl().props.onRefresh());
  await advanceTime();
}

export function listCardNumbers() {
  return screen
    .queryAllByTestId('order-card')
    .map((card) => ({ card, index: findListIndex(card) }))
    .sort((left, right) => left.index - right.index)
    .map(({ card }) => Number(/EO (\d+)/.exec(card.props.accessibilityLabel)[1]));
}

/** FlashList recycles rows, so their order in the tree is not their order on screen. */
function findListIndex(element) {
  return element ? (element.props.index ?? findListIndex(element.parent)) : 0;
}
