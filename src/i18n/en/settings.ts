export const settings = {
  study: {
    title: 'Study',
    newPerDay: 'New per day',
    newPerDayHelp_one: 'Each day’s review adds {{count}} question you have not seen yet.',
    newPerDayHelp_other: 'Each day’s review adds up to {{count}} questions you have not seen yet.',
    newPaused: 'New questions are paused. Reviews bring back only what you have studied.',
    memoryTarget: 'Memory target',
    memoryTargetHelp:
      'A question comes back when your chance of remembering it falls to {{percent}}%. Higher means less forgetting but more reviews. 90% suits most people.',
    examPlan: 'Exam date and daily goal',
    examPlanDetail: '{{date}} · {{goal}} questions a day',
    noExamDate: 'No date yet',
  },
  reminder: {
    title: 'Reminder',
    switch: 'Daily reminder',
    switchDetail: 'Skipped once the day’s challenge is done',
    time: 'Reminder time',
    permissionDenied:
      'Notifications are not allowed. Allow them in system settings, then turn the reminder on again.',
    openSettings: 'Open system settings',
    openSettingsFailed: 'Could not open system settings. Open them from your home screen.',
    syncFailed: 'Could not update the reminders on this phone.',
  },
  notification: {
    title: 'Today’s challenge is ready',
    body: 'Five questions, a few minutes. Keep what you have learned fresh.',
    channelName: 'Daily reminder',
  },
  display: {
    title: 'Display',
    language: 'Language',
    languageDetail: 'For menus, questions and explanations',
    /** Each name is in its own language, so that a learner can always find theirs. */
    languages: { ja: '日本語', en: 'English' },
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  },
  reset: {
    title: 'Reset all progress',
    detail: 'Start over. Settings are kept',
    question: 'Reset all progress?',
    consequence:
      'This deletes your answers, review schedule, streak, mock exams and bookmarks, and cannot be undone. Your settings are kept.',
    fieldLabel: 'Type {{keyword}} to confirm',
    confirm: 'Reset',
    running: 'Resetting…',
    succeeded: 'Progress reset. You are starting fresh.',
    failed: 'Could not reset: the phone’s storage refused the change. Nothing has been deleted.',
  },
  about: {
    title: 'About',
    subtitle: 'Exam study drill',
    version: 'Version {{version}}',
  },
  officialInfo: {
    openSite: 'Open the official site',
    openSiteFailed: 'Could not open the browser. The address is {{url}}',
    title: 'Official information',
    unofficial: {
      title: 'This app is unofficial',
      body: 'Teichaku is a study aid for the literacy level of the Data Scientist Certification (DS検定). It has no tie to the exam body and is not endorsed by it.',
    },
    sources: {
      title: 'Check official sources',
      body: 'Dates, scope, format and requirements can change. Before you apply, check the website of the Japan Data Scientist Society (データサイエンティスト協会).',
    },
    estimates: {
      title: 'The figures are estimates',
      body: 'The {{passLine}}% pass line and the weight of each area are this app’s own estimates. No score here guarantees a pass.',
    },
    questions: {
      title: 'About the questions',
      body: 'The questions are original, not past exam questions, and do not cover the whole scope. They were written and reviewed by AI models and may contain mistakes. If one looks wrong, check it against a trusted textbook.',
    },
    credit: {
      title: 'Credit',
      body: 'The areas and topics are adapted from the society’s skill checklist:\n一般社団法人データサイエンティスト協会 スキルチェックリストを改変',
    },
  },
  privacy: {
    title: 'Privacy',
    tracking: {
      title: 'Nothing is sent or tracked',
      body: 'This version of Teichaku sends nothing and does no tracking. It has no account and no ads, and it works offline.',
    },
    storage: {
      title: 'Your progress is on this phone',
      body: 'Your answers, mock exams, bookmarks and settings are saved on this phone. You can delete your progress in Settings at any time.',
    },
    installId: {
      title: 'Install ID and error reports',
      body: 'A random install ID is created on first launch. When something fails, an error report with that ID, the app version, the time and the error is queued on this phone. This version never sends it.',
    },
    backups: {
      title: 'Backups',
      body: 'Your progress is part of the phone’s own backup, such as iCloud or Google, if you have turned that on. A backup file that you export goes only where you send it, and holds no install ID.',
    },
  },
  licenses: {
    title: 'Licences',
    introduction: 'Teichaku is built with these open-source fonts and libraries.',
    fonts: 'Fonts',
    libraries: 'Libraries',
    noText: 'Published under the {{license}} licence. The package includes no licence text.',
  },
};
