import type { ScreenDefinitions } from '@/navigation/screenDefinition';

import { MapScreen } from './screens/MapScreen';

export type MapParams = {
  Map: undefined;
};

export const mapScreens: ScreenDefinitions<MapParams> = {
  Map: { path: '', component: MapScreen },
};
