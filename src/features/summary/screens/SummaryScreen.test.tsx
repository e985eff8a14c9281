import { fireEvent, screen } from '@testing-library/react-native';

import type { Schema } from '@/api/types';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { SummaryScreen } from './SummaryScreen';

function buildTotals(overrides: Partial<Schema<'Totals'>> = {}): Schema<'Totals'> {
  return {
    project_count: 42,
    contract_value: 186_420_000_000,
    disbursed: 87_617_400_000,
    actual_pct: 54,
    planned_pct: 59,
    disbursed_pct: 47,
    status_counts: { late: 6, problematic: 0, near_deadline: 8, on_track: 19, completed: 9 },
    ...overrides,
  };
}

function stubSummary(overrides: Partial<Schema<'YearSummary'>> = {}) {
  const groupTotals = buildTotals({ project_count: 7, contract_value: 5000, actual_pct: 12 });
  return stubApi('get', '/summary', {
    year: 2027,
    years: [2027, 2026],
    totals: buildTotals(),
    categories: [{ category: 'bridge', totals: groupTotals }],
    districts: [{ district: 'Genuk', totals: groupTotals }],
    ...overrides,
  });
}

function stubAttention(items: [Schema<'AttentionItem'>['indicator'], number][]) {
  return stubApi('get', '/summary/attention', {
    items: items.map(([indicator, value], index) => ({
      project_id: `project-${index}`,
      name: `Paket ${index}`,
      indicator,
      value,
    })),
    next_cursor: null,
  });
}

async function renderSummary() {
  stubSummary();
  renderScreen(<SummaryScreen />);
  await screen.findByText('Rp 186.420.000.000');
}

test("shows the totals of the server's default year", async () => {
  await renderSummary();

  for (const text of ['Summary 2027', '54% · 59% planned', '47%', '−5 pts', 'Rp 87.617.400.000']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByRole('button', { name: '19 On track' })).toBeOnTheScreen();
});

test.each([
  ['Rp 186.420.000.000', {}],
  ['Late', { status: 'late' }],
  ['Bridge', { category: 'bridge' }],
  ['Genuk', { district: 'Genuk' }],
])('"%s" opens the list behind it', async (text, filters) => {
  await renderSummary();

  fireEvent.press(screen.getByText(text));

  expect(getCurrentRoute().params).toEqual({
    screen: 'Projects',
    params: { year: 2027, ...filters },
  });
});

test("another year never shows the previous year's figures", async () => {
  await renderSummary();
  const requests = stubSummary({ year: 2026, totals: buildTotals({ contract_value: 9000 }) });

  fireEvent.press(screen.getByRole('button', { name: '2026' }));

  expect(screen.queryByText('Rp 186.420.000.000')).toBeNull();
  await screen.findByText('Rp 9.000');
  expect(requests[0]?.params).toEqual({ year: 2026 });
});

test('a year with no projects says so', async () => {
  stubSummary({ totals: buildTotals({ project_count: 0 }) });

  renderScreen(<SummaryScreen />);

  expect(await screen.findByText('No projects in 2027')).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
  stubApiFailure('get', '/summary', 'network');

  renderScreen(<SummaryScreen />);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

describe('Needs attention', () => {
  test('is neither shown nor requested for a citizen', async () => {
    signInAs('citizen');
    const requests = stubAttention([]);

    await renderSummary();

    expect(screen.queryByText('Needs attention')).toBeNull();
    expect(requests).toEqual([]);
  });

  test('gives each indicator its unit', async () => {
    signInAs('supervisor');
    stubAttention([
      ['furthest_behind', -20],
      ['critical_contract', -5.5],
      ['turns_late', 4],
      ['paid_ahead', 26],
      ['no_update', 16],
    ]);

    await renderSummary();

    for (const text of ['−20 pts', '−5.5 pts', 'in 4 days', '+26 pts', '16 days']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('expands a group and opens its project', async () => {
    signInAs('admin');
    stubAttention([
      ['paid_ahead', 40],
      ['paid_ahead', 30],
      ['paid_ahead', 21],
    ]);
    await renderSummary();

    fireEvent.press(await screen.findByRole('button', { name: 'Show 1 more' }));
    fireEvent.press(screen.getByText('Paket 2'));

    expect(getCurrentRoute().params).toEqual({ projectId: 'project-2', tab: 'finance' });
  });

  test('says when no project needs it', async () => {
    signInAs('admin');
    stubAttention([]);

    await renderSummary();

    expect(await screen.findByText('No project needs attention.')).toBeOnTheScreen();
  });
});
