import type { home as english } from '../en/home';
import type { JapaneseTable } from '../japaneseTable';

export const home: JapaneseTable<typeof english> = {
  greetings: { morning: 'おはようございます', afternoon: 'こんにちは', evening: 'こんばんは' },
  disclaimer: {
    message:
      'Teichakuは非公式アプリで、試験の実施団体とは関係ありません。最新の試験情報は公式サイトでご確認ください。',
    dismiss: 'お知らせを閉じる',
  },
  examChip: {
    none: '試験日を設定',
    upcoming_other: '試験まであと{{count}}日',
    today: '今日は試験日',
    past: '試験日を過ぎました',
  },
  pastExam: {
    message: '試験おつかれさまでした。\n次の試験日は決まっていますか？',
    action: '試験日を決める',
    finish: '受験を終えた',
  },
  done: {
    challengeLeft: 'あとはチャレンジだけ',
    dueShortly_other: '間違えた{{count}}問は、少しあとで復習できます。',
    dueTomorrow_other: '次の復習：明日・{{count}}問',
    dueLater_other: '次の復習：{{date}}・{{count}}問',
    nothingScheduled: '復習の予定はまだありません。',
    takeChallenge: '今日のチャレンジへ',
    takeMock: '模擬試験で力試し',
  },
  review: {
    due: { prefix: '復習', suffix: '問' },
    new: { prefix: '新規', suffix: '問' },
    start: '学習を始める',
    startSecondary: '復習する',
  },
  challenge: {
    title: '今日のチャレンジ',
    notStarted: '未挑戦・{{total}}問',
    inProgress: '挑戦中・残り{{remaining}}問',
    completed: '今日は達成済み',
    start: '挑戦',
    startLabel: '今日のチャレンジを始める',
    resume: '再開',
    resumeLabel: '今日のチャレンジを再開する',
    streakUnit: '日連続',
    bestStreak: '自己ベスト {{best}}日',
    streakLabel: '{{current}}日連続、自己ベスト{{best}}日',
  },
};
