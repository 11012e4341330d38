import { type KeyObject, verify } from 'node:crypto';

/** Returns the claims of an ES256 or RS256 JWT, or null if `publicKey` does not verify its signature. */
export function verifyJwt(jwt: string, publicKey: KeyObject): Record<string, unknown> | null {
  const [header = '', claims = '', signature = ''] = jwt.split('.');
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' } as const;
  if (!verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url')))
    return null;
  return JSON.parse(Buffer.from(claims, 'base64url').toString()) as Record<string, unknown>;
}
