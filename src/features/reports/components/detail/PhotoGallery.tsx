import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getServerUrl } from '@/api/urls';
import { Touchable } from '@/components/Touchable';
import { PhotoViewer } from '@/features/media/components/PhotoViewer';

import type { ReportSummary } from '../../types';
import { RemoteImage } from '@/features/media/components/RemoteImage';

/** The first photo large, and the rest in a column beside it. */
export function PhotoGallery({ report }: { report: ReportSummary }) {
  const { t } = useTranslation('reports');
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  const [firstTile, ...otherTiles] = report.thumb_paths.map((path, index, paths) => (
    <Touchable
      key={index}
      aria-label={t('detail.openPhoto', { position: index + 1, total: paths.length })}
      onPress={() => setOpenIndex(index)}
      className="flex-1"
    >
      <RemoteImage path={path} className="flex-1" />
    </Touchable>
  ));

  return (
    <View className="aspect-[16/10] max-h-80 w-full flex-row gap-1 overflow-hidden rounded-card">
      {firstTile}
      {otherTiles.length > 0 && (
        <View className={otherTiles.length === 1 ? 'flex-1' : 'w-1/3 gap-1'}>{otherTiles}</View>
      )}
      {openIndex !== null && (
        <PhotoViewer
          uris={report.photo_paths.map(getServerUrl)}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}
