import { lazyScreen, type ScreenDefinitions } from '@/navigation/screenDefinition';

export type AlertsParams = {
  Alerts: undefined;
};

export const alertsScreens: ScreenDefinitions<AlertsParams> = {
  Alerts: {
    path: 'alerts',
    access: 'staff',
    component: lazyScreen(() => import('./screens/AlertsScreen'), 'AlertsScreen'),
  },
};
