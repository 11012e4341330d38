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
  const platformServices = {
    ...nativeServices,
    ...(Platform.OS === 'web' && createBrowserServices(settings.fontScale)),
  };
  const scenario = settings.scenario === 'server' ? undefined : buildScenario(settings.scenario);
  const fixedNow = settings.now ? Date.parse(settings.now) : scenario?.now;
  const sendRequest: FetchFunction = scenario
    ? new FakeApiServer(scenario.orders).handleRequest
    : (request) => fetch(request);

  return {
    ...platformServices,
    ...(scenario && { userStorage: new InMemoryStorage(), cacheStorage: new InMemoryStorage() }),
    ...(settings.connection === 'offline' && { network: new FakeNetworkMonitor(false) }),
    api: createApiClient(getApiUrl(settings), (request) => injectFault(settings.fault, request, sendRequest)),
    device: { ...platformServices.device, getNow: () => fixedNow ?? Date.now() },
    pushDevice: new FakePushDevice(settings.permission),
  } satisfies Services;
}

/** The server runs on the computer that serves the bundle. */
function getApiUrl({ apiPort = Constants.expoConfig?.extra?.apiPort }: DevSettings): string {
  const { hostname } =
    Platform.OS === 'web' ? window.location : new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${apiPort}`;
}
