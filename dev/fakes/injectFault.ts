import type { FetchFunction } from '@/api/apiClient';
import { FakeApiServer } from './FakeApiServer';

export const FAULTS = [
  'none',
  'delay',
  '500',
  'empty',
  'timeout',
  'malformed-body',
  'captive-portal',
] as const;

export type Fault = (typeof FAULTS)[number];

const DELAY_MS = 4000;

/** Sends `request` through `sendRequest`, or answers it as a server with `fault` would. */
export async function injectFault(
  fault: Fault,
  request: Request,
  sendRequest: FetchFunction,
): Promise<Response> {
  switch (fault) {
    case 'none':
      return sendRequest(request);
    case 'delay':
      await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
      return sendRequest(request);
    case '500':
      return new Response('{"message":"Internal server error"}', { status: 500 });
    case 'empty':
      return new FakeApiServer([]).handleRequest(request);
    case 'timeout':
      return new Promise(() => {});
    case 'malformed-body':
      return new Response('{"orders":[{"title":7}]}');
    case 'captive-portal':
      return new Response('<html>Sign in to this Wi-Fi</html>', { headers: { 'content-type': 'text/html' } });
  }
}
