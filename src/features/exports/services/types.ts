/** `uti` is the Uniform Type Identifier, which iOS takes in place of a MIME type. */
export const FILE_FORMATS = {
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    uti: 'org.openxmlformats.spreadsheetml.sheet',
  },
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', uti: 'public.json' },
} as const;

export type FileExtension = keyof typeof FILE_FORMATS;

export type DownloadedFile = {
  name: string;
  format: (typeof FILE_FORMATS)[FileExtension];
  content: ArrayBuffer;
};
