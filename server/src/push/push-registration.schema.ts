import { z } from 'zod';
import { topicIdSchema } from '../summaries/taxonomy.js';
import { getChannelName } from './push-channel.js';

const MAX_TOKEN_LENGTH = 1024;
const MAX_TOPIC_COUNT = 100;

export const installParamsSchema = z.object({ installId: z.uuid() });

// A plain string in OpenAPI: the app learns topic ids from GET /orders, so a new topic needs no app release.
const followedTopicSchema = z
  .string()
  .refine((id) => topicIdSchema.safeParse(id).success, 'Unknown topic id');

export const pushRegistrationSchema = z
  .strictObject({
    installId: z.uuid(),
    token: z
      .string()
      .trim()
      .max(MAX_TOKEN_LENGTH)
      .regex(/^[!-~]+$/, 'Expected printable ASCII characters without spaces')
      .overwrite((token) => (getChannelName(token) === 'APNs' ? token.toLowerCase() : token))
      .describe('The native device token: hexadecimal for APNs, anything else for FCM.'),
    topics: z
      .array(followedTopicSchema)
      .max(MAX_TOPIC_COUNT)
      .overwrite((ids) => [...new Set(ids)].sort())
      .describe('The ids of the followed topics. Empty means every topic.'),
  })
  .meta({ id: 'PushRegistration' });

export type InstallParams = z.infer<typeof installParamsSchema>;
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
