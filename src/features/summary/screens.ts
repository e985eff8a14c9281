import { lazyScreen, type ScreenDefinitions } from '@/navigation/screenDefinition';

export type SummaryParams = {
  Summary: { year?: number } | undefined;
};

export const summaryScreens: ScreenDefinitions<SummaryParams> = {
  Summary: {
    path: 'summary',
    parse: { year: (text) => (/^(199|20\d)\d$/.test(text) ? Number(text) : undefined) },
    component: lazyScreen(() => import('./screens/SummaryScreen'), 'SummaryScreen'),
  },
};
