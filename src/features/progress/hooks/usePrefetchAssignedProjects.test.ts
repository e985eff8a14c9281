import { renderHook, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { buildProjectSummary } from '@/features/project-list/testing/buildProjectSummary';
import { buildProjectDetail } from '@/features/projects/testing/builders';
import { TestProviders } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi } from '@/testing/stubApi';

import { usePrefetchAssignedProjects } from './usePrefetchAssignedProjects';

test("only a supervisor's own unfinished projects are fetched ahead", async () => {
  const supervisor_ids = [signInAs('supervisor').id];
  const items = [
    buildProjectSummary({ id: 'unassigned', supervisor_ids: [] }),
    buildProjectSummary({ id: 'completed', supervisor_ids, status: 'completed' }),
    buildProjectSummary({ id: 'assigned', supervisor_ids, status: 'late' }),
  ];
  stubApi('get', '/projects', { items, next_cursor: null, today: '2027-07-01' });
  const requests = stubApi('get', '/projects/{project_id}', buildProjectDetail());

  renderHook(usePrefetchAssignedProjects, { wrapper: TestProviders });

  await waitFor(() => expect(queryClient.getQueryData(['project', 'assigned'])).toBeDefined());
  expect(requests.map(({ url }) => url)).toEqual(['/projects/assigned']);
});
