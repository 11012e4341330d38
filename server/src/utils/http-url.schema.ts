import { z } from 'zod';

/** Unlike `z.httpUrl()`, accepts `localhost` and IP addresses. */
export const httpUrlSchema = z.url({ protocol: /^https?$/ });
