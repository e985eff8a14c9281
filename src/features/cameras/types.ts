import type { Schema } from '@/api/types';

export type Camera = Schema<'CameraPublic'>;
