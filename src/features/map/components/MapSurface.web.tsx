import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';

import type { MapSurfaceProps } from '../types';

export function MapSurface(props: MapSurfaceProps) {
  const { t } = useTranslation('map');
  const [isUnsupported, setIsUnsupported] = useState(false);
  // React.lazy would remember a failed download; a query tries again on reconnect.
  const { data: module, isError } = useQuery({
    queryKey: ['map-module'],
    queryFn: () => import('./web/MapLibreSurface'),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    structuralSharing: false,
  });

  return (
    <View className="absolute inset-0 items-center justify-center bg-map-land">
      {module && !isUnsupported && (
        <module.MapLibreSurface {...props} onUnsupported={() => setIsUnsupported(true)} />
      )}
      {(isError || isUnsupported) && !props.isStatic && (
        <Text color="muted" className="mt-24 px-8 text-center">
          {t(isUnsupported ? 'unsupported' : 'unavailable')}
        </Text>
      )}
    </View>
  );
}
