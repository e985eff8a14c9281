import type { ImportColumn, ImportPreview, ImportRow, ImportValues } from '../types';

export function buildValues(overrides: Partial<ImportValues> = {}): ImportValues {
  return {
    name: 'Pelebaran Jalan Anggrek',
    description: null,
    category: 'road',
    contractor: 'CV Alfa',
    contract_number: 'A/1',
    budget_year: 2027,
    funding_source: null,
    budget_ceiling: 900_000_000,
    contract_value: 850_000_000,
    disbursed: 0,
    start_date: '2027-01-01',
    end_date: '2027-05-31',
    actual_pct: 45.5,
    physical_note: null,
    address: null,
    lat: -7.05,
    lng: 110.44,
    ...overrides,
  };
}

export function buildRow(overrides: Partial<ImportRow> = {}): ImportRow {
  return {
    row_number: 2,
    action: 'create',
    project_id: null,
    values: buildValues(),
    changed_fields: [],
    old_values: null,
    completion_date: null,
    errors: [],
    warnings: [],
    ...overrides,
  };
}

export function buildColumn(overrides: Partial<ImportColumn> = {}): ImportColumn {
  return {
    index: 0,
    letter: 'A',
    header: 'Nama Paket',
    sample: 'Pelebaran Jalan Anggrek',
    field: 'name',
    ambiguous_field: null,
    multiplier: 1,
    ...overrides,
  };
}

export function buildPreview(overrides: Partial<ImportPreview> = {}): ImportPreview {
  return {
    options: { sheet_name: 'Jalan', as_of_date: '2027-07-01' },
    sheet_names: ['Jalan'],
    title_budget_year: null,
    has_month_first_dates: false,
    needs_change_reason: false,
    digest: 'digest-1',
    columns: [buildColumn()],
    items: [buildRow()],
    skipped_rows: [],
    ...overrides,
  };
}
