import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { PermissionNotice } from '@/components/PermissionNotice';

import type { UserLocation } from '../hooks/useUserLocation';

/** Explains why the device's position is missing, if it is. */
export function LocationNotice({ location }: { location: UserLocation }) {
  const { t } = useTranslation('map');
  if (location.isDenied) return <PermissionNotice message={t('location.denied')} />;
  if (location.hasFailed) return <Notice color="warning" message={t('location.failed')} />;
  return null;
}
