import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from './loopback.js';
import { verifyJwt } from './verify-jwt.js';

const PROJECT_ID = 'hereby-test';
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const MAX_PAYLOAD_BYTES = 4096;

export interface FcmMessage {
  token: string;
  notification: unknown;
  data: unknown;
}

export interface FcmFailure {
  status: number;
  reason: string;
  retryAfterSeconds?: number;
}

function writeJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

function writeFailure(response: ServerResponse, { status, reason, retryAfterSeconds }: FcmFailure): void {
  if (retryAfterSeconds) response.setHeader('retry-after', retryAfterSeconds);
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode: reason }];
  writeJson(response, status, { error: { code: status, details } });
}

/**
 * Starts an FCM and OAuth server on loopback and writes its credentials to `directory`. `handleMessage`
 * receives each authenticated, well-formed message, which is accepted unless it returns a failure.
 */
export async function startFcmServer(
  directory: string,
  handleMessage: (message: FcmMessage) => FcmFailure | void,
) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();

  function issueAccessToken(body: string, response: ServerResponse): void {
    const claims = verifyJwt(new URLSearchParams(body).get('assertion') ?? '', publicKey);
    if (claims?.scope === SCOPE) writeJson(response, 200, { access_token: accessToken, expires_in: 3600 });
    else writeJson(response, 400, { error: 'invalid_grant' });
  }

  function findFailure({ url, headers }: IncomingMessage, body: string): FcmFailure | void {
    if (url !== `/v1/projects/${PROJECT_ID}/messages:send`) return { status: 404, reason: 'NOT_FOUND' };
    if (headers.authorization !== `Bearer ${accessToken}`) return { status: 401, reason: 'UNAUTHENTICATED' };

    const { message } = JSON.parse(body) as { message: FcmMessage };
    const payloadBytes = Buffer.byteLength(JSON.stringify([message.notification, message.data]));
    return payloadBytes > MAX_PAYLOAD_BYTES
      ? { status: 400, reason: 'INVALID_ARGUMENT' }
      : handleMessage(message);
  }

  const server = createServer((request, response) => {
    text(request)
      .then((body) => {
        if (request.url === '/token') return issueAccessToken(body, response);
        const failure = findFailure(request, body);
        if (failure) writeFailure(response, failure);
        else writeJson(response, 200, { name: `projects/${PROJECT_ID}/messages/${randomUUID()}` });
      })
      .catch(() => response.destroy());
  });

  const baseUrl = `http://${await listenOnLoopback(server)}`;
  const serviceAccountPath = join(directory, 'fcm-service-account.json');
  const serviceAccount = {
    project_id: PROJECT_ID,
    client_email: 'sender@hereby.test',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${baseUrl}/token`,
  };
  await writeFile(serviceAccountPath, JSON.stringify(serviceAccount));

  return {
    environment: { FCM_BASE_URL: baseUrl, FCM_SERVICE_ACCOUNT_FILE: serviceAccountPath },
    stopServer(): void {
      server.close();
      server.closeAllConnections();
    },
  };
}
