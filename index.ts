import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createApiClient } from '@/api/apiClient';
import { AppRoot } from '@/AppRoot';
import { createNativePushDevice } from '@/services/nativePushDevice';
import { nativeServices } from '@/services/nativeServices';
import type { Services } from '@/services/services';

const services: Services = {
  ...nativeServices,
  // app.config.ts fails the build when the variable is missing.
  api: createApiClient(String(process.env.EXPO_PUBLIC_API_URL), (request) => fetch(request)),
  pushDevice: createNativePushDevice(),
};

registerRootComponent(() => createElement(AppRoot, { services }));
