import type { progress as english } from '../en/progress';
import type { JapaneseTable } from '../japaneseTable';

export const progress: JapaneseTable<typeof english> = {
  title: '学習状況',
  empty: {
    title: 'まずは1問から',
    message: '問題を解くと、定着の度合いや復習の予定、学習した日がここに並びます。',
  },
  totals: { studyDays: '学習日数', answers: '解答数', accuracy: '正答率' },
  stages: {
    title: '定着の度合い',
    label: '{{stage}}：{{questions}}',
    retained: { name: '定着', description: '{{dayCount}}日以上覚えていられる見込み' },
    reviewing: { name: '復習中', description: '正解を重ねて定着へ' },
    learning: { name: '学習中', description: '覚えたて、または前回不正解' },
    unseen: { name: '未学習', description: 'これから学ぶ問題' },
  },
  areas: {
    title: '分野別の予想スコア',
    summary: '全体 {{percent}}%・合格ライン {{passLine}}%',
    label: '{{area}}：予想スコア{{percent}}%',
  },
  forecast: {
    title: '{{dayCount}}日間の復習予定',
    today: '今日',
    label: '{{date}}：復習{{count}}問',
    empty: 'この期間に復習の予定はありません。',
  },
  calendar: {
    title: '学習カレンダー',
    studied: '学習した日',
    challengeDone: 'チャレンジ達成',
    noAnswers: '解答なし',
    answers_other: '{{count}}問・正答率{{percent}}%',
    withChallenge: '{{answers}}・チャレンジ達成',
  },
};
