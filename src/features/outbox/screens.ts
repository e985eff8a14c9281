import { lazyScreen, type ScreenDefinitions } from '@/navigation/screenDefinition';

export type OutboxParams = {
  Outbox: undefined;
};

export const outboxScreens: ScreenDefinitions<OutboxParams> = {
  Outbox: {
    path: 'outbox',
    component: lazyScreen(() => import('./screens/OutboxScreen'), 'OutboxScreen'),
  },
};
