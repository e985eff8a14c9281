import type { ScreenDefinitions } from '@/navigation/screenDefinition';

export type MapParams = {
  Map: undefined;
};

export const mapScreens: ScreenDefinitions<MapParams> = {
  Map: { path: '' },
};
