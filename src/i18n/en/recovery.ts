export const recovery = {
  saveFailed: 'Could not save progress, retry?',
  load: {
    title: 'Could not load your progress',
    unreadable:
      'The phone’s storage did not respond. Nothing has been changed. Retry, or close and reopen the app.',
    damaged: 'The saved progress is damaged. Nothing has been changed or deleted.',
    newerFormat:
      'It was saved by a newer version of Teichaku. Update the app to open it. Nothing has been changed.',
    settingsTitle: 'Could not load your settings',
    settingsDamaged: 'Your progress is safe. Only the saved settings cannot be read.',
    useDefaultSettings: 'Continue with default settings',
    fallbackTitle: 'If retrying does not help',
  },
  records: {
    title: 'Could not load some records',
    message: 'Your reviews, streak and bookmarks are safe. Nothing has been changed.',
    listTitle: 'Damaged records',
    logs: 'Log of {{count}} older answers',
    logsDetail: 'Your accuracy and schedule keep them.',
    mock: 'Mock exam, {{date}}',
    mockDetail: 'Score {{percent}}%',
    moreMocks_one: '{{count}} more mock exam',
    moreMocks_other: '{{count}} more mock exams',
    errorReports: 'Error reports',
    errorReportsDetail: 'They hold none of your progress.',
    discard: 'Delete these and continue',
    confirmTitle: 'Delete the damaged records?',
    confirmMessage:
      'This cannot be undone. A read error can be temporary, so delete them only if this screen returns after you close and reopen the app.',
    confirm: 'Delete',
    stillDamaged: 'Still unreadable. Try closing and reopening the app.',
    storageFailed: 'The phone’s storage did not respond. Nothing has been changed.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your answers are safe.',
    restart: 'Back to Home',
  },
};
