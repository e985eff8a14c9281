import type { ScreenDefinitions } from '@/navigation/screenDefinition';

import { ProjectsScreen } from './screens/ProjectsScreen';

export type ProjectListParams = {
  Projects:
    | {
        status?: string;
        category?: string;
        district?: string;
        year?: number;
        scope?: string;
        sort?: string;
      }
    | undefined;
};

export const projectListScreens: ScreenDefinitions<ProjectListParams> = {
  Projects: { path: 'projects', parse: { year: Number }, component: ProjectsScreen },
};
