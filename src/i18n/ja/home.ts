import type { home as english } from '../en/home';
import type { JapaneseTable } from '../japaneseTable';

export const home: JapaneseTable<typeof english> = {
  greetings: { morning: 'おはようございます', afternoon: 'こんにちは', evening: 'こんばんは' },
  disclaimer: {
    message:
      'Teichakuは非公式アプリで、試験の主催団体とは関係ありません。最新の試験情報は公式サイトでご確認ください。',
    dismiss: 'お知らせを閉じる',
  },
  review: {
    title: '今日の復習',
    due: '復習',
    new: '新規',
    start: '復習を始める',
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
