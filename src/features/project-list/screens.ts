import type { ScreenDefinitions } from '@/navigation/screenDefinition';

export type ProjectListParams = {
  Projects: { status?: string; category?: string; district?: string; year?: number } | undefined;
};

export const projectListScreens: ScreenDefinitions<ProjectListParams> = {
  Projects: { path: 'projects', parse: { year: Number } },
};
