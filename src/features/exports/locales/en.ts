export const en = {
  title: 'Export',
  forStaff: 'For staff',
  openData: 'Open data',
  preparing: 'Preparing the file',
  recap: {
    label: 'Recap workbook',
    labelWithYear: 'Recap workbook {{year}}',
    description: 'Excel, ready to print, with plan, actual and money',
  },
  reports: {
    label: 'Reports workbook',
    description: 'Excel, with every report and its status',
  },
  csv: { label: 'Project table', description: 'CSV of all published projects' },
  oc4ids: { label: 'OC4IDS feed', description: 'JSON, with planned and actual progress' },
  fileNames: { recap: 'recap', reports: 'reports', projects: 'projects' },
  errors: {},
};
