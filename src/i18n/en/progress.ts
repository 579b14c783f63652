export const progress = {
  title: 'Progress',
  empty: {
    title: 'Your progress starts here',
    message: 'Answer a few questions to see what you know, what is due and the days you studied.',
  },
  totals: { studyDays: 'Days studied', answers: 'Answers', accuracy: 'Accuracy' },
  stages: {
    title: 'Questions by stage',
    label: '{{stage}}: {{questions}}',
    retained: { name: 'Retained', description: 'Should last {{dayCount}} days or more' },
    reviewing: { name: 'Reviewing', description: 'Known, and getting stronger' },
    learning: { name: 'Learning', description: 'Just met, or missed last time' },
    unseen: { name: 'Not seen yet', description: 'Still ahead of you' },
  },
  areas: {
    title: 'Readiness by area',
    summary: 'Estimate {{percent}}% · pass line {{passLine}}%',
    label: '{{area}}: estimated {{percent}}%',
  },
  forecast: {
    title: 'Reviews in the next {{dayCount}} days',
    today: 'Today',
    label: '{{date}}: {{count}} due',
    empty: 'Nothing falls due in these days.',
  },
  calendar: {
    title: 'Study calendar',
    studied: 'Studied',
    challengeDone: 'Challenge done',
    noAnswers: 'No answers',
    answers_one: '{{count}} answer, {{percent}}% correct',
    answers_other: '{{count}} answers, {{percent}}% correct',
    withChallenge: '{{answers}}, challenge done',
  },
};
