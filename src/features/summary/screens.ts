import type { ScreenDefinitions } from '@/navigation/screenDefinition';

export type SummaryParams = {
  Summary: { year?: number } | undefined;
};

export const summaryScreens: ScreenDefinitions<SummaryParams> = {
  Summary: { path: 'summary', parse: { year: Number } },
};
