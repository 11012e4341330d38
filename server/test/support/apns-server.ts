import { generateKeyPairSync } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { createSecureServer, type Http2Session, type IncomingHttpHeaders } from 'node:http2';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { listenOnLoopback } from './loopback.js';
import { verifyJwt } from './verify-jwt.js';

const TEAM_ID = 'TEAM123456';
const BUNDLE_ID = 'test.hereby.app';
const MAX_PAYLOAD_BYTES = 4096;

export interface ApnsRequest {
  token: string;
  headers: IncomingHttpHeaders;
  payload: unknown;
}

export interface ApnsFailure {
  status: number;
  reason: string;
}

/**
 * Starts an APNs server on loopback and writes its credentials to `directory`. `handleRequest` receives
 * each authenticated, well-formed request, which is accepted unless it returns a failure.
 */
export async function startApnsServer(
  directory: string,
  handleRequest: (request: ApnsRequest) => ApnsFailure | void,
) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const certificate = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const keyPath = join(directory, 'apns-key.p8');
  const certificatePath = join(directory, 'apns-certificate.pem');
  await writeFile(keyPath, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  await writeFile(certificatePath, certificate.cert);

  // Verifying a signature on every request would dominate the benchmark.
  const verifiedJwts = new Set<string>();

  function findFailure(headers: IncomingHttpHeaders, body: string): ApnsFailure | void {
    const jwt = headers.authorization?.replace('bearer ', '') ?? '';
    if (!verifiedJwts.has(jwt) && verifyJwt(jwt, publicKey)?.iss !== TEAM_ID) {
      return { status: 403, reason: 'InvalidProviderToken' };
    }
    verifiedJwts.add(jwt);

    const token = headers[':path']?.match(/^\/3\/device\/([0-9a-f]+)$/)?.[1];
    if (!token) return { status: 404, reason: 'BadPath' };
    if (headers['apns-topic'] !== BUNDLE_ID) return { status: 400, reason: 'DeviceTokenNotForTopic' };
    if (Buffer.byteLength(body) > MAX_PAYLOAD_BYTES) return { status: 413, reason: 'PayloadTooLarge' };
    return handleRequest({ token, headers, payload: JSON.parse(body) });
  }

  const server = createSecureServer(
    { key: certificate.private, cert: certificate.cert },
    (request, response) => {
      text(request)
        .then((body) => {
          const failure = findFailure(request.headers, body);
          if (failure) response.writeHead(failure.status).end(JSON.stringify({ reason: failure.reason }));
          else response.end();
        })
        .catch(() => response.destroy());
    },
  );
  const sessions: Http2Session[] = [];
  server.on('session', (session) => sessions.push(session));
  const host = await listenOnLoopback(server);

  return {
    certificatePath,
    environment: {
      APNS_BASE_URL: `https://${host}`,
      APNS_KEY_FILE: keyPath,
      APNS_KEY_ID: 'KEY1234567',
      APNS_TEAM_ID: TEAM_ID,
      APNS_BUNDLE_ID: BUNDLE_ID,
    },
    stopServer(): void {
      server.close();
      for (const session of sessions) session.destroy();
    },
  };
}
