import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { type Environment, parseEnvironment } from '../config/parse-environment.js';
import { httpUrlSchema } from '../utils/http-url.schema.js';

/** A schema from a file path to its parsed content. Its error never quotes the value or the secret content. */
function createFileSchema<Content>(description: string, parseContent: (text: string) => Content) {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path, 'utf8'));
    } catch (error) {
      const { syscall, code } = error as NodeJS.ErrnoException;
      context.addIssue(`must be the path of ${description} (${syscall ? code : 'invalid content'})`);
      return z.NEVER;
    }
  });
}

function createPrivateKeySchema(keyType: 'ec' | 'rsa') {
  return z.string().refine((pem) => createPrivateKey(pem).asymmetricKeyType === keyType);
}

const appleIdSchema = z.string().regex(/^[A-Z0-9]{10}$/, 'must be 10 uppercase letters or digits');

const apnsCredentialsSchema = z.object({
  APNS_KEY_FILE: createFileSchema('a .p8 signing key', (text) => createPrivateKeySchema('ec').parse(text)),
  APNS_KEY_ID: appleIdSchema,
  APNS_TEAM_ID: appleIdSchema,
  APNS_BUNDLE_ID: z.string(),
});

const apnsEnvironmentSchema = apnsCredentialsSchema.extend({
  APNS_BASE_URL: z.url({ protocol: /^https$/ }).default('https://api.push.apple.com'),
});

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: createPrivateKeySchema('rsa'),
  token_uri: httpUrlSchema,
});

const fcmCredentialsSchema = z.object({
  FCM_SERVICE_ACCOUNT_FILE: createFileSchema('a JSON service account key', (text) =>
    serviceAccountSchema.parse(JSON.parse(text)),
  ),
});

const fcmEnvironmentSchema = fcmCredentialsSchema.extend({
  FCM_BASE_URL: httpUrlSchema.default('https://fcm.googleapis.com'),
});

export type ApnsConfig = z.output<typeof apnsEnvironmentSchema>;
export type FcmConfig = z.output<typeof fcmEnvironmentSchema>;

function hasAnyVariable(schema: z.ZodObject, environment: Environment): boolean {
  return Object.keys(schema.shape).some((name) => environment[name]?.trim());
}

/** A channel is null when none of its credentials is set. Partial credentials throw `ConfigurationError`. */
export function loadPushConfig(environment: Environment): { apns: ApnsConfig | null; fcm: FcmConfig | null } {
  return {
    apns: hasAnyVariable(apnsCredentialsSchema, environment)
      ? parseEnvironment(apnsEnvironmentSchema, environment)
      : null,
    fcm: hasAnyVariable(fcmCredentialsSchema, environment)
      ? parseEnvironment(fcmEnvironmentSchema, environment)
      : null,
  };
}
