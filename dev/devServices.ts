import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createApiClient, type FetchFunction } from '@/api/apiClient';
import { nativeServices } from '@/services/nativeServices';
import type { Services } from '@/services/services';
import { createBrowserServices } from './browserServices';
import type { DevSettings } from './devSettings';
import { FakeApiServer } from './fakes/FakeApiServer';
import { FakeNetworkMonitor } from './fakes/FakeNetworkMonitor';
import { FakePushDevice } from './fakes/FakePushDevice';
import { injectFault } from './fakes/injectFault';
import { InMemoryStorage } from './fakes/InMemoryStorage';
import { buildScenario } from './scenarios';

export function createDevServices(settings: DevSettings) {
  const platform =
    Platform.OS === 'web'
      ? { ...nativeServices, ...createBrowserServices(settings.fontScale) }
      : nativeServices;
  const scenario = settings.scenario === 'server' ? undefined : buildScenario(settings.scenario);
  const fixedNow = settings.now ? Date.parse(settings.now) : scenario?.now;
  const sendRequest: FetchFunction = scenario
    ? new FakeApiServer(scenario.orders).handleRequest
    : (request) => fetch(request);

  return {
    api: createApiClient(getApiUrl(settings), (request) => injectFault(settings.fault, request, sendRequest)),
    userStorage: scenario ? new InMemoryStorage() : platform.userStorage,
    cacheStorage: scenario ? new InMemoryStorage() : platform.cacheStorage,
    network: settings.connection === 'offline' ? new FakeNetworkMonitor(false) : platform.network,
    pushDevice: new FakePushDevice(settings.permission),
    device: { ...platform.device, getNow: () => fixedNow ?? Date.now() },
    DatePicker: platform.DatePicker,
  } satisfies Services;
}

/** The server runs on the computer that serves the bundle. */
function getApiUrl({ apiPort = Constants.expoConfig?.extra?.apiPort }: DevSettings): string {
  const { hostname } =
    Platform.OS === 'web' ? window.location : new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${apiPort}`;
}
