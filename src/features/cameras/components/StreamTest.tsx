import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Card } from '@/components/Card';
import { PlaybackMessage } from '@/features/media/components/PlaybackMessage';
import { useIsOnline } from '@/offline';

import type { CameraValues } from '../cameraSchema';
import { LivePlayer } from './LivePlayer';
import { PlayPrompt } from './PlayPrompt';
import { StreamFrame } from './StreamFrame';

/** Plays the typed URL as a viewer would see it. Editing the URL stops it. */
export function StreamTest({ form }: { form: UseFormReturn<CameraValues> }) {
  const { t } = useTranslation('cameras');
  const isOnline = useIsOnline();
  const streamUrl = useWatch({ control: form.control, name: 'stream_url' }).trim();
  const [testedUrl, setTestedUrl] = useState<string>();
  const label = t('editor.test');

  async function startTest() {
    Keyboard.dismiss();
    if (await form.trigger('stream_url')) setTestedUrl(streamUrl);
  }

  return (
    <Card isPadded={false}>
      <StreamFrame>
        {!isOnline ? (
          <PlaybackMessage icon="cloud-offline-outline" message={t('offline')} />
        ) : testedUrl === streamUrl ? (
          <LivePlayer streamUrl={streamUrl} label={label} onStop={() => setTestedUrl(undefined)} />
        ) : (
          <PlayPrompt caption={label} label={label} onPress={startTest} />
        )}
      </StreamFrame>
    </Card>
  );
}
