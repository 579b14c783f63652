import type { home as english } from '../en/home';
import type { JapaneseTable } from '../japaneseTable';

export const home: JapaneseTable<typeof english> = {
  greetings: { morning: 'おはようございます', afternoon: 'こんにちは', evening: 'こんばんは' },
  disclaimer: {
    message:
      'Teichakuは非公式アプリで、試験の主催団体とは関係ありません。最新の試験情報は公式サイトでご確認ください。',
    dismiss: 'お知らせを閉じる',
  },
  examChip: {
    none: '試験日を設定',
    upcoming_other: '試験まであと{{count}}日',
    today: '今日は試験日',
    past: '試験日を過ぎました',
  },
  pastExam: {
    message: '試験日を過ぎました。次の試験日を決めると、その日に合わせて計画を立てます。',
    action: '次の試験日を決める',
  },
  done: {
    dueToday_other: '余裕があれば、今日の復習があと{{count}}問あります。',
    dueTomorrow_other: '次の復習：明日・{{count}}問',
    dueLater_other: '次の復習：{{date}}・{{count}}問',
    nothingScheduled: '復習の予定はまだありません。',
    takeChallenge: '今日のチャレンジへ',
    takeMock: '模擬試験で力試し',
  },
  review: {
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
