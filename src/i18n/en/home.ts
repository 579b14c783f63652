export const home = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  disclaimer: {
    message:
      'Teichaku is unofficial and has no tie to the exam body. Check official sources for the latest exam details.',
    dismiss: 'Dismiss notice',
  },
  review: {
    title: 'Today’s review',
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
