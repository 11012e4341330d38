import { act, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AppState, TextInput } from 'react-native';
import { createApiClient } from '@/api/apiClient';
import { AppRoot } from '@/AppRoot';
import { FakeApiServer } from '../../dev/fakes/FakeApiServer';
import { FakeNetworkMonitor } from '../../dev/fakes/FakeNetworkMonitor';
import { FakePushDevice } from '../../dev/fakes/FakePushDevice';
import { type Fault, injectFault } from '../../dev/fakes/injectFault';
import { InMemoryStorage } from '../../dev/fakes/InMemoryStorage';
import { buildOrder, NOW } from './orders';

// Response bodies are read through the functions that stay real.
beforeEach(() => jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

/** Lets `durationMs` pass, and renders what follows from it. */
export async function advanceTime(durationMs = 0) {
  for (const stepMs of [durationMs, 50, 50]) await act(() => jest.advanceTimersByTimeAsync(stepMs));
}

/** A phone and a server in memory. The storages outlive a launch; the app's own state does not. */
export class TestPhone {
  server: FakeApiServer;
  fault: Fault = 'none';
  fetch = jest.fn((request) => injectFault(this.fault, request, this.server.handleRequest));
  userStorage = new InMemoryStorage();
  cacheStorage = new InMemoryStorage();
  network = new FakeNetworkMonitor(true);
  pushDevice = new FakePushDevice('granted');
  device = {
    appVersion: '1.2.3',
    getNow: () => Date.now(),
    getFontScale: () => 1,
    createUuid: randomUUID,
    openInAppBrowser: jest.fn(async () => {}),
    shareLink: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    playSelectionHaptic: jest.fn(),
    setNativeAppearance: jest.fn(),
  };

  private appStateListeners = new Set<(state) => void>();

  constructor(orders = [buildOrder()]) {
    this.server = new FakeApiServer(orders);
  }

  async launchApp() {
    const { userStorage, cacheStorage, network, pushDevice, device } = this;
    const api = createApiClient('http://127.0.0.1', this.fetch);
    jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
      this.appStateListeners.add(listener);
      return { remove: () => this.appStateListeners.delete(listener) };
    });
    render(
      <AppRoot
        services={{ api, userStorage, cacheStorage, network, pushDevice, device, DatePicker: FakeDatePicker }}
      />,
    );
    await advanceTime();
    return this;
  }

  async relaunchApp({ isOnline = true } = {}) {
    screen.unmount();
    this.network = new FakeNetworkMonitor(isOnline);
    await this.launchApp();
  }

  async setIsOnline(isOnline: boolean) {
    act(() => this.network.setIsOnline(isOnline));
    await advanceTime();
  }

  returnToForeground() {
    return this.setAppState('active');
  }

  async setAppState(state) {
    act(() => [...this.appStateListeners].forEach((listener) => listener(state)));
    await advanceTime();
  }

  listRequestedPaths() {
    return this.fetch.mock.calls.map(([request]) => new URL(request.url).pathname);
  }

  /** Answers with status 500 each request whose URL contains `urlPart`; null ends the failures. */
  failRequests(urlPart: string | null) {
    this.fetch.mockImplementation((request) =>
      injectFault(
        urlPart && request.url.includes(urlPart) ? '500' : 'none',
        request,
        this.server.handleRequest,
      ),
    );
  }
}

export function launchApp(orders = [buildOrder()]) {
  return new TestPhone(orders).launchApp();
}

function FakeDatePicker({ accessibilityLabel, value, onChange }) {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}
