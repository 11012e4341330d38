import { z } from 'zod';

export const errorResponseSchema = z
  .object({
    statusCode: z.int32(),
    message: z
      .union([z.string(), z.array(z.string())])
      .describe('For an invalid request, one "<parameter>: <problem>" per invalid parameter.'),
    error: z.string().optional(),
  })
  .meta({ id: 'ErrorResponse' });
