import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { NotFoundState } from '@/components/ScreenStates';
import { CardListSkeleton } from '@/components/Skeleton';
import { useProjectQuery } from '@/features/projects/hooks/useProjectQuery';
import { useScreenParams } from '@/navigation/hooks';

import { CameraForm } from '../components/CameraForm';

export function CameraEditorScreen() {
  const { t } = useTranslation('cameras');
  const { projectId, cameraId } = useScreenParams<'CameraEditor'>();
  const query = useProjectQuery(projectId);
  const camera = query.data?.cameras.find(({ id }) => id === cameraId);

  if (query.data && (camera || !cameraId))
    return <CameraForm project={query.data} camera={camera} />;
  return (
    <Screen title={t(cameraId ? 'editor.editTitle' : 'add')} width="form">
      <QueryState query={query} skeleton={<CardListSkeleton count={2} />}>
        {() => <NotFoundState title={t('editor.notFoundTitle')} />}
      </QueryState>
    </Screen>
  );
}
