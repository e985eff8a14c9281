import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Coordinates } from '../types';
import { getBoundsAround, STREET_SPAN_DEGREES } from '../utils/geometry';
import { CenterPin } from './CenterPin';
import { MapSurface } from './MapSurface';

/** A still map of one location. */
export const MiniMap = memo(function MiniMap({
  lat,
  lng,
  className,
}: Coordinates & { className?: string }) {
  const { t } = useTranslation('map');
  const label = t('miniMapLabel');
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={clsx('h-32 overflow-hidden bg-map-land', className)}
    >
      <View aria-hidden className="pointer-events-none flex-1">
        <MapSurface
          key={`${lat},${lng}`}
          label={label}
          initialBounds={getBoundsAround({ lat, lng }, STREET_SPAN_DEGREES)}
          isStatic
        />
      </View>
      <CenterPin size={30} />
    </View>
  );
});
