import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { useLocalFileUri, type LocalFile } from '@/offline';

import { PhotoViewer } from './PhotoViewer';

/** The thumbnail of a picked photo, which opens it full screen. */
export function LocalPhoto({ file, name }: { file: LocalFile; name: string }) {
  const { t } = useTranslation('media');
  const uri = useLocalFileUri(file);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('picker.viewItem', { name })}
        onPress={() => setIsOpen(true)}
        className="h-[72px] w-[72px] overflow-hidden rounded-control bg-border"
      >
        <Image source={uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      </Touchable>
      {isOpen && uri ? <PhotoViewer uris={[uri]} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
