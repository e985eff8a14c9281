import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { stubRegion } from '@/features/region/testing/stubRegion';
import { useSetScreenParams } from '@/navigation/hooks';
import { selectOption } from '@/testing/fields';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { buildProjectGrid, stubProjects } from '../testing/stubProjects';
import { ProjectsScreen } from './ProjectsScreen';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  require('@/features/project-list/testing/listLayout'),
);

const BRIDGE = {
  name: 'Jembatan Garang',
  category: 'bridge',
  status: 'late',
  actual_pct: 30,
  deviation: -19.73,
  problem_flag: true,
} as const;
const DRAIN = {
  name: 'Saluran Kaligawe',
  category: 'drainage',
  status: 'problematic',
  deviation: -6,
  end_date: '2027-09-30',
  district: 'Genuk',
  contractor: 'CV. Tirta Karya',
} as const;
const OFFICE = {
  name: 'Kantor Jatisari',
  category: 'building',
  status: 'near_deadline',
  deviation: -3,
  end_date: '2027-07-10',
} as const;
const ROAD = {
  name: 'Jalan Pemuda',
  status: 'completed',
  deviation: 0,
  end_date: '2026-11-30',
  year: 2026,
} as const;

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function search(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search name or contractor'), text);
}

/** FlashList recycles cards, so their order on screen is that of their index, not of the tree. */
function listNames() {
  const getIndex = (element) => element.props.index ?? getIndex(element.parent);
  return screen
    .queryAllByLabelText(/planned, ends/)
    .sort((first, second) => getIndex(first) - getIndex(second))
    .map((card) => (card.props.accessibilityLabel ?? card.props['aria-label']).split(',')[0]);
}

async function renderProjects(params?: object) {
  renderScreen(<ProjectsScreen />, { params });
  await screen.findByRole('button', { name: /^All \d/ });
}

beforeEach(() => {
  stubRegion();
  stubProjects([ROAD, BRIDGE, OFFICE, DRAIN]);
});

describe('cards', () => {
  test('a card shows status, actual, planned and end date, and opens the project', async () => {
    stubProjects([{ ...BRIDGE, problem_flag: false }]);
    await renderProjects();
    expect(screen.getByText('Late')).toBeOnTheScreen();
    expect(screen.getByText('30% actual · 49.73% planned')).toBeOnTheScreen();
    expect(screen.getByText('31 Dec 2027')).toBeOnTheScreen();

    pressButton(/^Jembatan Garang/);

    expect(getCurrentRoute()).toEqual({
      name: 'ProjectDetail',
      params: { projectId: 'Jembatan Garang' },
    });
  });

  test("days left count from the server's date", async () => {
    await renderProjects();

    expect(await screen.findByText('10 Jul · 9 days left')).toBeOnTheScreen();
  });

  test('of 6,000 projects only those near the viewport are mounted', async () => {
    stubProjects(buildProjectGrid(6000));
    await renderProjects();

    expect(screen.getByText('6,000 projects')).toBeOnTheScreen();
    expect(listNames()[0]).toBe('Paket 0');
    expect(listNames().length).toBeLessThan(30);
  });
});

describe('sort, search and filters', () => {
  test('the furthest behind comes first and completed projects last', async () => {
    await renderProjects();

    expect(listNames()).toEqual([
      'Jembatan Garang',
      'Saluran Kaligawe',
      'Kantor Jatisari',
      'Jalan Pemuda',
    ]);
  });

  test('by end date the next deadline comes first and completed projects last', async () => {
    await renderProjects();

    pressButton('Sorted by deviation');

    expect(listNames()).toEqual([
      'Kantor Jatisari',
      'Saluran Kaligawe',
      'Jembatan Garang',
      'Jalan Pemuda',
    ]);
  });

  test.each(['KALIGAWE', 'kaligawe  saluran', 'cv tirta', 'genuk'])(
    '"%s" finds one project',
    async (text) => {
      await renderProjects();

      search(text);

      expect(listNames()).toEqual(['Saluran Kaligawe']);
      expect(screen.getByRole('button', { name: 'All 1' })).toBeOnTheScreen();
    },
  );

  test('Problematic includes a late project with a problem flag', async () => {
    await renderProjects();

    pressButton('Problematic 2');

    expect(listNames()).toEqual(['Jembatan Garang', 'Saluran Kaligawe']);
  });

  test('changing a filter keeps the search text', async () => {
    await renderProjects();
    search('saluran');

    pressButton('Problematic 1');

    expect(listNames()).toEqual(['Saluran Kaligawe']);
  });

  test.each([
    ['category', () => pressButton('Building'), 'Kantor Jatisari'],
    ['district', () => selectOption('District', 'Genuk'), 'Saluran Kaligawe'],
    ['year', () => selectOption('Year', '2026'), 'Jalan Pemuda'],
  ])('the sheet filters by %s', async (_name, chooseFilter, expected) => {
    await renderProjects();
    pressButton('Filters');

    chooseFilter();
    pressButton('Show 1 project');

    expect(listNames()).toEqual([expected]);
  });

  test('params preset the filters, and a chip removes one', async () => {
    await renderProjects({ status: 'problematic', district: 'Genuk', year: 2027 });
    expect(listNames()).toEqual(['Saluran Kaligawe']);

    pressButton('Genuk');

    expect(listNames()).toEqual(['Jembatan Garang', 'Saluran Kaligawe']);
  });

  test('a link clears the search text', async () => {
    function Link() {
      const setParams = useSetScreenParams<'Projects'>();
      return <Button label="Link" onPress={() => setParams({ status: 'late' })} />;
    }
    renderScreen(
      <>
        <ProjectsScreen />
        <Link />
      </>,
    );
    await screen.findByText('4 projects');
    search('saluran');

    pressButton('Link');

    expect(listNames()).toEqual(['Jembatan Garang']);
  });

  test('unknown params are ignored', async () => {
    await renderProjects({
      status: 'stalled',
      category: 'port',
      year: NaN,
      scope: 'assigned',
      sort: 'x',
    });

    expect(listNames()).toHaveLength(4);
  });
});

describe('roles', () => {
  test('a viewer gets no staff controls', async () => {
    await renderProjects();

    expect(
      screen.queryByRole('button', {
        name: /Add project|Import|Assigned to me|Unpublished|Following/,
      }),
    ).not.toBeOnTheScreen();
  });

  test('a citizen filters by Following', async () => {
    signInAs('citizen');
    stubApi('get', '/follows', { items: ['Kantor Jatisari'], next_cursor: null });
    await renderProjects();

    pressButton('Following');

    await screen.findByRole('button', { name: 'All 1' });
    expect(listNames()).toEqual(['Kantor Jatisari']);
  });

  test('a supervisor filters by Assigned to me', async () => {
    const { id } = signInAs('supervisor');
    stubProjects([BRIDGE, { ...DRAIN, supervisor_ids: [id] }]);
    await renderProjects();

    pressButton('Assigned to me');

    expect(listNames()).toEqual(['Saluran Kaligawe']);
  });

  test('an admin sees unpublished projects marked, and filters by them', async () => {
    signInAs('admin');
    stubProjects([BRIDGE, { ...DRAIN, published: false }]);
    await renderProjects();

    pressButton('Unpublished only');

    expect(listNames()).toEqual(['Saluran Kaligawe']);
    expect(screen.getByRole('button', { name: /^Saluran Kaligawe/ })).toHaveTextContent(
      /Unpublished/,
    );
  });

  test.each([
    ['Add project', 'ProjectEditor'],
    ['Import', 'Import'],
    ['Summary', 'Summary'],
  ])('%s opens %s for an admin', async (label, routeName) => {
    signInAs('admin');
    await renderProjects();

    pressButton(label);

    expect(getCurrentRoute().name).toBe(routeName);
  });
});

describe('states', () => {
  test('no match offers to show all projects', async () => {
    await renderProjects({ status: 'late' });
    search('pelabuhan');
    expect(screen.getByText('No matching projects')).toBeOnTheScreen();

    pressButton('Show all projects');

    expect(listNames()).toHaveLength(4);
  });

  test('an empty list invites an admin to add a project', async () => {
    signInAs('admin');
    stubProjects([]);
    renderScreen(<ProjectsScreen />);

    fireEvent.press(await screen.findByRole('button', { name: 'Add the first project' }));

    expect(getCurrentRoute().name).toBe('ProjectEditor');
  });

  test('a failed load can be retried', async () => {
    stubApiFailure('get', '/projects', 'timeout');
    renderScreen(<ProjectsScreen />);
    await screen.findByText('The server took too long to answer. Try again.');
    stubProjects([BRIDGE]);

    pressButton('Try again');

    expect(await screen.findByText('Jembatan Garang')).toBeOnTheScreen();
  });

  test('offline with nothing cached says so', async () => {
    onlineManager.setOnline(false);
    renderScreen(<ProjectsScreen />);

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  });
});
