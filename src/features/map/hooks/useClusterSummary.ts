import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapPin } from '../types';
import { calculateStatusSegments } from '../utils/clusters';

/** A cluster's status mix, as ring segments and as text for screen readers. */
export function useClusterSummary(pins: readonly MapPin[]) {
  const { t } = useTranslation('map');
  const segments = useMemo(() => calculateStatusSegments(pins), [pins]);
  const mix = segments
    .map(({ status, count }) => `${count} ${t(`pinStatus.${status}`)}`)
    .join(', ');
  return { segments, label: t('clusterLabel', { pinCount: pins.length, mix }) };
}
