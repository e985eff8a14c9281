export const en = {
  banner: {
    withTime: 'Offline — last updated {{time}}',
    withoutData: 'Offline',
  },
  errors: {
    file_missing: 'A photo or video is no longer on this device.',
    item_not_editable: 'This is already on its way, so it can no longer be changed.',
    storage_write_failed: 'This could not be saved on this device. Free some space and try again.',
  },
};
