import { act, fireEvent, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { TOKEN_TIMEOUT_MS } from '@/services/pushService';
import { advanceTime, TestPhone } from '../../support/testPhone';
import { followTopic, openTab, pressButton } from '../../support/userActions';

let phone;

const getToggle = () => screen.getByLabelText('Breaking alerts');
// `toBeChecked` does not recognize Android's native switch.
const isToggleOn = () => screen.UNSAFE_getByType(Switch).props.value;
const listRegistrations = () => [...phone.server.registrations.values()];

async function setToggle(value) {
  fireEvent(getToggle(), 'valueChange', value);
  await advanceTime();
}

beforeEach(async () => {
  phone = new TestPhone();
  jest.spyOn(phone.pushDevice, 'requestPermission');
  await phone.launchApp();
  await openTab('Settings');
});

test('acceptance 11: a denied permission reverts the toggle and shows guidance', async () => {
  phone.pushDevice.permission = 'denied';

  await setToggle(true);

  expect(isToggleOn()).toBe(false);
  expect(screen.getByText(/Allow them in your phone’s settings/)).toBeOnTheScreen();
});

test('the guidance opens the system settings', async () => {
  phone.pushDevice.permission = 'denied';
  await setToggle(true);

  await pressButton('Open phone settings');

  expect(phone.device.openSystemSettings).toHaveBeenCalled();
});

test('with alerts off, no permission is requested and nothing is registered', async () => {
  await followTopic('Trade');

  expect(phone.pushDevice.requestPermission).not.toHaveBeenCalled();
  expect(phone.listRequestedPaths()).toEqual(['/orders']);
});

test('turning alerts on registers the install, token and followed topics', async () => {
  await followTopic('Trade');

  await setToggle(true);

  expect(isToggleOn()).toBe(true);
  expect(listRegistrations()).toEqual([
    { installId: expect.any(String), token: phone.pushDevice.token, topics: ['trade'] },
  ]);
});

test('a token that never arrives reverts the toggle', async () => {
  phone.pushDevice.getToken = () => new Promise(() => {});

  await setToggle(true);
  await advanceTime(TOKEN_TIMEOUT_MS);

  expect(isToggleOn()).toBe(false);
  expect(screen.getByText(/notification service didn’t answer/)).toBeOnTheScreen();
});

test.each(['500', 'captive-portal'])('a registration that meets "%s" reverts the toggle', async (fault) => {
  phone.fault = fault;

  await setToggle(true);

  expect(isToggleOn()).toBe(false);
  expect(screen.getByText(/server couldn’t sign this phone up/)).toBeOnTheScreen();
});

test('alerts turned on offline say that they have not started', async () => {
  await phone.setIsOnline(false);

  await setToggle(true);

  expect(screen.getByText('Starts when you’re back online')).toBeOnTheScreen();
});

test('alerts turned on offline survive a failed request on reconnection', async () => {
  await phone.setIsOnline(false);
  await setToggle(true);
  phone.fault = '500';
  await phone.setIsOnline(true);
  phone.fault = 'none';

  await phone.returnToForeground();

  expect(listRegistrations()).toHaveLength(1);
});

test('a registration whose answer was lost is withdrawn', async () => {
  phone.fetch.mockImplementationOnce(async (request) => {
    await phone.server.handleRequest(request);
    throw new Error('Connection reset');
  });

  await setToggle(true);

  expect(listRegistrations()).toEqual([]);
});

describe('with alerts on', () => {
  beforeEach(() => setToggle(true));

  test('turning them off unregisters', async () => {
    await setToggle(false);

    expect(listRegistrations()).toEqual([]);
  });

  test('a launch registers the same install again', async () => {
    const expectedRegistrations = listRegistrations();
    phone.server.registrations.clear();

    await phone.relaunchApp();

    expect(listRegistrations()).toEqual(expectedRegistrations);
  });

  test('a rotated token is registered', async () => {
    act(() => phone.pushDevice.rotateToken('rotated-token'));
    await advanceTime();

    expect(listRegistrations()).toMatchObject([{ token: 'rotated-token' }]);
  });

  test('a topic followed offline is sent on reconnection', async () => {
    await phone.setIsOnline(false);
    await followTopic('Health');

    await phone.setIsOnline(true);

    expect(listRegistrations()).toMatchObject([{ topics: ['health'] }]);
  });

  test('turning them off offline unregisters at the next launch', async () => {
    await phone.setIsOnline(false);
    await setToggle(false);

    await phone.relaunchApp();

    expect(listRegistrations()).toEqual([]);
  });

  test('a withdrawn permission turns them off on the next foreground', async () => {
    phone.pushDevice.permission = 'denied';

    await phone.returnToForeground();

    expect(isToggleOn()).toBe(false);
    expect(screen.getByText('Notifications are off for Hereby.')).toBeOnTheScreen();
  });

  test('a failed update keeps them on and says so', async () => {
    phone.fault = '500';

    await followTopic('Health');

    expect(isToggleOn()).toBe(true);
    expect(screen.getByText('Your alert settings haven’t reached our server.')).toBeOnTheScreen();
  });

  test('a failed update is retried on the next foreground', async () => {
    phone.fault = '500';
    await followTopic('Health');
    phone.fault = 'none';

    await phone.returnToForeground();

    expect(listRegistrations()).toMatchObject([{ topics: ['health'] }]);
  });
});
