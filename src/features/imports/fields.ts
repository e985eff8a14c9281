import type { ImportField, ImportPreview } from './types';

/** In the order of the template's columns. */
export const IMPORT_FIELDS: ImportField[] = [
  'name',
  'category',
  'contractor',
  'contract_number',
  'budget_year',
  'funding_source',
  'budget_ceiling',
  'contract_value',
  'disbursed',
  'start_date',
  'end_date',
  'duration_days',
  'actual_pct',
  'physical_note',
  'completion_date',
  'district',
  'village',
  'address',
  'coordinates',
  'lat',
  'lng',
  'description',
];

/** These identify one project, or are covered by `coordinates`. */
const PER_ROW_FIELDS: ImportField[] = ['name', 'contract_number', 'lat', 'lng'];

/** The fields that have no column and can take one value for all rows. */
export function listMissingFields({ columns }: ImportPreview): ImportField[] {
  const matchedFields = new Set(columns.map((column) => column.field));
  if (matchedFields.has('lat')) matchedFields.add('coordinates');
  return IMPORT_FIELDS.filter(
    (field) => !matchedFields.has(field) && !PER_ROW_FIELDS.includes(field),
  );
}
