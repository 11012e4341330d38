import { z } from 'zod';

/** A Federal Register document number, such as "2030-01234", "E9-1234" or "R1-2030-01234". */
export const documentNumberSchema = z.string().regex(/^[\w-]{1,64}$/, 'is not a document number');
