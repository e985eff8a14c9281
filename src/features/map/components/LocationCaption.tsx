import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { useRegionQuery } from '@/features/region/hooks/useRegionQuery';

import { useNearestAddress } from '../hooks/useNearestAddress';
import type { Coordinates } from '../types';

/** Says in words where a pin is. */
export function LocationCaption({ coordinates }: { coordinates: Coordinates }) {
  const { t } = useTranslation('map');
  const regionName = useRegionQuery().data?.name;
  const { address, isOutsideRegion } = useNearestAddress(coordinates);

  if (isOutsideRegion) {
    return (
      <Text aria-live="polite" color="warning">
        {t('location.outsideRegion', { regionName })}
      </Text>
    );
  }
  return (
    <Text aria-live="polite">
      {address
        ? t('location.near', { address })
        : `${coordinates.lat.toFixed(5)}, ${coordinates.lng.toFixed(5)}`}
    </Text>
  );
}
