import type { common as english } from '../en/common';
import type { JapaneseTable } from '../japaneseTable';

export const common: JapaneseTable<typeof english> = {
  appName: 'Teichaku',
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  done: '完了',
  retry: '再試行',
  undo: '元に戻す',
  loading: '読み込み中',
  decrease: '{{label}}を減らす',
  increase: '{{label}}を増やす',
  questionCount_other: '{{count}}問',
  tabs: {
    Home: 'ホーム',
    Heatmap: '弱点マップ',
    Bookmarks: 'ブックマーク',
    Settings: '設定',
  },
  datePatterns: {
    weekdayAndDate: 'M月d日（E）',
    weekdayAndFullDate: 'yyyy年M月d日（E）',
    monthAndDay: 'M月d日',
    numericMonthAndDay: 'M/d',
    date: 'yyyy年M月d日',
    dateAndTime: 'yyyy年M月d日 HH:mm',
    monthAndYear: 'yyyy年M月',
    weekdayInitial: 'EEEEE',
    weekday: 'EEE',
  },
};
