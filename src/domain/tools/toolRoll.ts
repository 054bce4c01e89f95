import {z} from 'zod';
import {idSchema, timestampSchema} from '../common/fields';

export const toolRollSchema = z.object({
  id: idSchema,
  kind: z.enum(['dice', 'coin']),
  /** "3d6" or "coin". */
  spec: z.string(),
  /** "2 + 5 + 1 = 8", "17" or "Heads". */
  result: z.string(),
  at: timestampSchema,
});

export type ToolRoll = z.infer<typeof toolRollSchema>;
