import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaybackStatus } from '../../types';
import { PlaybackMessage, PlaybackSpinner } from '../PlaybackMessage';
import { PageImage } from './PageImage';
import type { PageProps } from './types';

export function PhotoPage({ page, isCurrent }: PageProps) {
  const { t } = useTranslation('media');
  const [status, setStatus] = useState<PlaybackStatus>('loading');
  return (
    <>
      {page.thumbnailUri ? <PageImage uri={page.thumbnailUri} /> : null}
      {status !== 'failed' && (
        <PageImage
          uri={page.uri}
          accessible
          accessibilityLabel={page.label}
          onLoad={() => setStatus('ready')}
          onError={() => setStatus('failed')}
        />
      )}
      {isCurrent && status === 'loading' && <PlaybackSpinner />}
      {isCurrent && status === 'failed' && (
        <PlaybackMessage
          icon="image-outline"
          message={t('viewer.photoFailed')}
          onRetry={() => setStatus('loading')}
        />
      )}
    </>
  );
}
