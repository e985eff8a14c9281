import { accountScreens, type AccountParams } from '@/features/account/screens';
import { alertsScreens, type AlertsParams } from '@/features/alerts/screens';
import { camerasScreens, type CamerasParams } from '@/features/cameras/screens';
import { commentsScreens, type CommentsParams } from '@/features/comments/screens';
import { importsScreens, type ImportsParams } from '@/features/imports/screens';
import { mapScreens, type MapParams } from '@/features/map/screens';
import { mediaScreens, type MediaParams } from '@/features/media/screens';
import { outboxScreens, type OutboxParams } from '@/features/outbox/screens';
import { progressScreens, type ProgressParams } from '@/features/progress/screens';
import { projectEditorScreens, type ProjectEditorParams } from '@/features/project-editor/screens';
import { projectListScreens, type ProjectListParams } from '@/features/project-list/screens';
import { projectsScreens, type ProjectsParams } from '@/features/projects/screens';
import { reportsScreens, type ReportsParams } from '@/features/reports/screens';
import { staffScreens, type StaffParams } from '@/features/staff/screens';
import { summaryScreens, type SummaryParams } from '@/features/summary/screens';

import type { ScreenDefinitions } from './screenDefinition';

export type ScreenParams = AccountParams &
  AlertsParams &
  CamerasParams &
  CommentsParams &
  ImportsParams &
  MapParams &
  MediaParams &
  OutboxParams &
  ProgressParams &
  ProjectEditorParams &
  ProjectListParams &
  ProjectsParams &
  ReportsParams &
  StaffParams &
  SummaryParams;

export const screens: ScreenDefinitions<ScreenParams> = {
  ...accountScreens,
  ...alertsScreens,
  ...camerasScreens,
  ...commentsScreens,
  ...importsScreens,
  ...mapScreens,
  ...mediaScreens,
  ...outboxScreens,
  ...progressScreens,
  ...projectEditorScreens,
  ...projectListScreens,
  ...projectsScreens,
  ...reportsScreens,
  ...staffScreens,
  ...summaryScreens,
};
