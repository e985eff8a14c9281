import { z } from 'zod/v3';

export const STAFF_ROLES = ['supervisor', 'admin'] as const;
export const MAX_NAME_LENGTH = 100;

export const staffUpdateSchema = z.object({
  display_name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  role: z.enum(STAFF_ROLES),
});

export const staffCreateSchema = staffUpdateSchema.extend({ email: z.string().trim().email() });
