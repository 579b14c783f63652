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
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your answers are safe.',
    restart: 'Back to Home',
  },
};
