import { z } from 'zod/v3';

import { createIssue } from '@/components/form/useZodForm';

export const MAX_NAME_LENGTH = 100;

/** It admits http:// too, because only the server knows whether its settings allow that. */
export const cameraSchema = z.object({
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  stream_url: z
    .string()
    .trim()
    .min(1)
    .max(1000)
    .refine((url) => /^https?:\/\/[^/]/i.test(url), createIssue('stream_url_not_https'))
    .refine((url) => !/^\w+:\/\/[^/?#]*@/.test(url), createIssue('stream_url_has_credentials'))
    .refine((url) => /^[^?#]*\.m3u8([?#]|$)/i.test(url), createIssue('stream_url_not_hls')),
  project_id: z.string().min(1),
  active: z.boolean(),
});

export type CameraValues = z.infer<typeof cameraSchema>;
