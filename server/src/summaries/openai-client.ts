import OpenAI from 'openai';

interface EndpointConfig {
  baseUrl: string;
  /** A self-hosted endpoint may need none. */
  apiKey?: string;
}

/** Creates a protocol client for an OpenAI-compatible endpoint. No OPENAI_* variable affects it. */
export function createOpenAiClient({ baseUrl, apiKey }: EndpointConfig): OpenAI {
  const headers = {
    Accept: 'application/json',
    'Content-Type': 'application/json',
    ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
  };
  return new OpenAI({
    baseURL: baseUrl,
    // The constructor requires a key. Only `headers` is sent.
    apiKey: 'unused',
    // The SDK adds headers from OPENAI_CUSTOM_HEADERS and has no option that turns this off.
    fetch: (url, init) => fetch(url, { ...init, headers }),
    // The SDK's own retries wait for Retry-After without an upper limit.
    maxRetries: 0,
    logLevel: 'off',
  });
}
