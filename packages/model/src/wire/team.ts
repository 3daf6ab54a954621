import { z } from 'zod';
import { memberSchema } from '../records/people.ts';

export const teamMemberSchema = memberSchema.extend({ displayName: z.string(), email: z.string() });
export type TeamMember = z.infer<typeof teamMemberSchema>;
