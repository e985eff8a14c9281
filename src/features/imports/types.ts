import type { Schema } from '@/api/types';

export type ImportField = Schema<'ImportField'>;
export type ImportOptions = Schema<'ImportOptions'>;
export type ImportPreview = Schema<'ImportPreview'>;
export type ImportResult = Schema<'ImportResult'>;
export type ImportColumn = Schema<'ImportColumn'>;
export type ImportRow = Schema<'ImportRow'>;
export type ImportValues = Schema<'ImportValues'>;
export type SkippedRow = Schema<'ImportSkippedRow'>;

export type PickedFile = {
  /** Differs for each pick, also of the same file after it was edited. */
  uri: string;
  name: string;
  byteCount: number;
  appendTo: (formData: FormData, fieldName: string) => void;
};

/** `options` holds the admin's latest choices, which `preview` follows after a request. */
export type OptionProps = {
  preview: ImportPreview;
  options: ImportOptions;
  /** Merges `changes` into the options, which previews the file again. */
  onChangeOptions: (changes: Partial<ImportOptions>) => void;
};
