import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useScreenParams } from '@/navigation/hooks';

import { ProjectForm } from '../components/ProjectForm';
import { useEditedProjectQuery } from '../hooks/useEditedProjectQuery';

export function ProjectEditorScreen() {
  const projectId = useScreenParams<'ProjectEditor'>()?.projectId;
  return projectId ? <SavedProjectEditor key={projectId} projectId={projectId} /> : <ProjectForm />;
}

function SavedProjectEditor({ projectId }: { projectId: string }) {
  const { t } = useTranslation(['projectEditor', 'projects']);
  const query = useEditedProjectQuery(projectId);
  if (query.data) return <ProjectForm initialProject={query.data} />;

  return (
    <Screen title={t('editTitle')} width="form">
      <QueryState query={query} notFoundTitle={t('projects:notFound')}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
