export const backup = {
  title: 'Progress data',
  nothingChanged: 'Nothing has been changed.',
  export: {
    title: 'Export a backup',
    detail: 'Progress and settings in one file',
    running: 'Preparing the backup…',
    tooLarge:
      'Your progress is over the {{megabytes}} MB that a backup can hold. Nothing has been changed.',
    failed:
      'Could not export the backup. Nothing has been changed. Check that the phone has free space, then try again.',
  },
  restore: {
    title: 'Restore from a backup',
    detail: 'Choose a file you exported before',
    validating: 'Checking the file…',
    writing: 'Restoring…',
    keepOpen: 'Keep the app open for a moment.',
    question: 'Restore this backup?',
    consequence: 'Saved {{date}}. It replaces all progress and settings on this phone.',
    confirm: 'Replace and restore',
    succeeded: 'Backup restored.',
    failedTitle: 'Could not restore the backup',
    failedCause: 'The phone could not save it. Free up some space, then retry.',
  },
  comparison: {
    current: 'Now',
    backup: 'Backup',
    totals: {
      answerCount: 'Answers',
      mockCount: 'Mock exams',
      bookmarkCount: 'Bookmarks',
      bestStreak: 'Best streak',
    },
    comparedRow: '{{label}}: {{current}} now, {{backup}} in the backup',
    backupRow: '{{label}}: {{backup}} in the backup',
    fewerAnswers_one: 'The backup has {{count}} answer fewer than this phone.',
    fewerAnswers_other: 'The backup has {{count}} fewer answers than this phone.',
    unknownLoss: 'The progress that could not be loaded will be deleted.',
  },
  refusal: {
    title: 'This file cannot be restored',
    causes: {
      tooLarge: 'The file is over {{megabytes}} MB, which is too large for a backup.',
      empty: 'The file is empty. If it is in cloud storage, download it first.',
      truncated: 'The backup is incomplete. Copy or download it again, or export a new one.',
      foreign:
        'This is not a Teichaku backup. Choose a file whose name starts with teichaku-backup.',
      newerFormat:
        'The backup is from a newer version of Teichaku. Update the app, then try again.',
      damaged: 'The backup is damaged or has been edited. Choose another one.',
      unreadable: 'The file could not be opened. If it is in cloud storage, download it first.',
    },
  },
};
