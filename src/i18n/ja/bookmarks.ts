import type { bookmarks as english } from '../en/bookmarks';
import type { JapaneseTable } from '../japaneseTable';

export const bookmarks: JapaneseTable<typeof english> = {
  practise: 'まとめて解く',
  savedCount_other: '保存した問題 {{count}}問',
  savedMessage: 'タップで解説を読めます。',
  removeLabel: 'ブックマークを外す：{{stem}}',
  removed: 'ブックマークを外しました',
  empty: {
    title: 'まだ何もありません',
    message: '見直したい問題をブックマークすると、ここに並びます。',
    action: '問題を探す',
  },
  answerStatus: { unseen: '未解答', missed: 'ミスあり', correct: '正解' },
  search: {
    label: 'すべての問題を検索',
    placeholder: '例：回帰、SQL',
    practise: '{{total}}問をまとめて解く',
    clear: '入力を消す',
    bookmarked: 'ブックマーク',
    topic: 'トピック',
    topicLabel: 'トピック：{{topic}}',
    allTopics: 'すべてのトピック',
    noResults: {
      title: '見つかりませんでした',
      query: {
        message: '漢字やカタカナに変換するか、\n別の言葉で試してください。',
        action: 'すべての問題を見る',
      },
      filters: { message: 'この絞り込みに合う問題はありません。', action: '絞り込みを解除' },
    },
  },
};
