export const bookmarks = {
  practise: 'Practise these',
  savedCount_one: '{{count}} saved question',
  savedCount_other: '{{count}} saved questions',
  savedMessage: 'Tap one to read its explanation.',
  removeLabel: 'Remove bookmark: {{stem}}',
  removed: 'Bookmark removed',
  empty: {
    title: 'No bookmarks yet',
    message: 'Tap the bookmark on a question that you want to come back to.',
    action: 'Browse questions',
  },
  answerStatus: { unseen: 'Unseen', missed: 'Missed', correct: 'Correct' },
  search: {
    label: 'Search all questions',
    placeholder: 'Try regression or SQL',
    practise: 'Practise these',
    clear: 'Clear search',
    bookmarked: 'Bookmarked',
    topic: 'Topic',
    topicLabel: 'Topic: {{topic}}',
    allTopics: 'All topics',
    noResults: {
      title: 'No questions found',
      query: {
        message: 'Try fewer or shorter words, in English or Japanese.',
        action: 'Show all questions',
      },
      filters: { message: 'Nothing matches with these filters on.', action: 'Clear filters' },
    },
  },
};
