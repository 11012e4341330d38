import { screen } from '@testing-library/react-native';
import { launchApp } from '../../support/testPhone';
import {
  addNote,
  confirmDialog,
  getButton,
  openTab,
  pressButton,
  returnToTabRoot,
  saveOrder,
  typeText,
} from '../../support/userActions';

let phone;

beforeEach(async () => {
  phone = await launchApp();
  await saveOrder();
});

async function typeDraft(text) {
  await pressButton('Add a note');
  await typeText('Note', text);
}

test('acceptance 9: a saved order and its note appear after an offline relaunch', async () => {
  await addNote('Ask payroll');

  await phone.relaunchApp({ isOnline: false });
  await openTab('Saved');

  expect(screen.getByText('Improving Harbor Signs')).toBeOnTheScreen();
  expect(screen.getByText('Ask payroll')).toBeOnTheScreen();
});

test('acceptance 9: deleting and confirming returns the empty state', async () => {
  await pressButton('Delete EO 90001');
  await confirmDialog('Delete');

  expect(screen.getByText('Save orders to find them here')).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the order', async () => {
  await pressButton('Delete EO 90001');
  await pressButton('Cancel');

  expect(screen.getByText('Improving Harbor Signs')).toBeOnTheScreen();
});

test('un-saving from Detail asks first when there is a note', async () => {
  await addNote('Ask payroll');
  await openTab('Browse');

  await pressButton('Remove from Saved');

  expect(screen.getByText(/Your note will be deleted too/)).toBeOnTheScreen();
});

test('un-saving from Detail is immediate when there is no note', async () => {
  await openTab('Browse');

  await pressButton('Remove from Saved');

  expect(getButton('Save order')).toBeOnTheScreen();
});

test('the counter ignores surrounding spaces', async () => {
  await typeDraft('  Ask payroll \n');

  expect(screen.getByText('11 of 500')).toBeOnTheScreen();
});

test('a long note is cut to 500 characters once the user agrees', async () => {
  await addNote('a'.repeat(520));

  await confirmDialog('Shorten and save');

  expect(screen.getByText('a'.repeat(500))).toBeOnTheScreen();
});

test('leaving the editor and choosing "Keep editing" keeps the typed text', async () => {
  await typeDraft('Half a thought');

  await returnToTabRoot('Saved');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
});

test('leaving the editor and choosing "Discard" stores nothing', async () => {
  await typeDraft('Half a thought');

  await returnToTabRoot('Saved');
  await confirmDialog('Discard');

  expect(getButton('Add a note')).toBeOnTheScreen();
});

test('a note is kept when its order was un-saved while it was being typed', async () => {
  await typeDraft('Half a thought');
  await openTab('Browse');
  await pressButton('Remove from Saved');
  await openTab('Saved');

  await pressButton('Save note');

  expect(getButton('Edit note: Half a thought')).toBeOnTheScreen();
});

test('typed text survives the system ending the app in the background', async () => {
  await typeDraft('Half a thought');
  await phone.setAppState('background');

  await phone.relaunchApp();
  await openTab('Saved');
  await pressButton(/^Edit note/);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
});
