import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { NotFoundState } from '@/components/ScreenStates';
import { useScreenParams } from '@/navigation/hooks';

import { CreateStaffForm } from '../components/CreateStaffForm';
import { CredentialsView } from '../components/CredentialsView';
import { EditStaffForm } from '../components/EditStaffForm';
import { useStaffQuery } from '../hooks/useStaffQuery';
import type { StaffCredentials } from '../services/staffService';

export function StaffEditorScreen() {
  const { t } = useTranslation('staff');
  const staffId = useScreenParams<'StaffEditor'>()?.staffId;
  const query = useStaffQuery();
  const [credentials, setCredentials] = useState<StaffCredentials>();
  const member = query.data?.find(({ id }) => id === staffId);

  if (credentials) return <CredentialsView credentials={credentials} />;
  if (!staffId) return <CreateStaffForm onCredentials={setCredentials} />;
  if (member) return <EditStaffForm member={member} onCredentials={setCredentials} />;
  return (
    <Screen title={t('editor.editTitle')} width="form">
      <QueryState query={query}>{() => <NotFoundState />}</QueryState>
    </Screen>
  );
}
