export const en = {
  title: 'Alerts',
  markAllRead: 'Mark all read',
  markRead: 'Mark as read',
  unread: 'Unread',
  kinds: { project_late: 'Project is late', new_report: 'New report' },
  empty: {
    title: 'No alerts',
    message: 'You will hear here when a project falls behind or a report arrives.',
    action: 'See projects',
  },
  push: {
    channelName: 'Projects and reports',
    label: 'Notifications',
    on: 'On',
    off: 'Off',
    promptTitle: 'Know the moment a project is late',
    promptMessage: 'Alerts can reach this phone while Tilik is closed.',
    enable: 'Turn on notifications',
    denied: 'Notifications are off, so alerts show only while Tilik is open.',
  },
};
