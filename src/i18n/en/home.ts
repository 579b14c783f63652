export const home = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  disclaimer: {
    message:
      'Teichaku is unofficial and has no tie to the exam body. Check official sources for the latest exam details.',
    dismiss: 'Dismiss notice',
  },
  examChip: {
    none: 'Set exam date',
    upcoming_one: 'Exam tomorrow',
    upcoming_other: 'Exam in {{count}} days',
    today: 'Exam today',
    past: 'Exam date passed',
  },
  pastExam: {
    message: 'Your exam date has passed. Set a new one to get a plan for it.',
    action: 'Set a new date',
  },
  done: {
    dueToday_one: '{{count}} review is left today, if you have time.',
    dueToday_other: '{{count}} reviews are left today, if you have time.',
    dueTomorrow_one: 'Next review: {{count}} question tomorrow.',
    dueTomorrow_other: 'Next review: {{count}} questions tomorrow.',
    dueLater_one: 'Next review: {{count}} question on {{date}}.',
    dueLater_other: 'Next review: {{count}} questions on {{date}}.',
    nothingScheduled: 'No reviews are scheduled yet.',
    takeChallenge: 'Take today’s challenge',
    takeMock: 'Try a mock exam',
  },
  review: {
    due: 'due',
    new: 'new',
    start: 'Start review',
  },
  challenge: {
    title: 'Daily challenge',
    notStarted: 'Not started · {{total}} questions',
    inProgress: 'In progress · {{remaining}} left',
    completed: 'Done for today',
    start: 'Start',
    startLabel: 'Start the daily challenge',
    resume: 'Resume',
    resumeLabel: 'Resume the daily challenge',
    streakUnit: 'day streak',
    bestStreak: 'Best {{best}}',
    streakLabel: '{{current}} day streak, best {{best}}',
  },
};
