import type { heatmap as english } from '../en/heatmap';
import type { JapaneseTable } from '../japaneseTable';

export const heatmap: JapaneseTable<typeof english> = {
  mockShare: '出題比率 {{percent}}%',
  cellLabel: '{{topic}}、正答率{{percent}}%、{{band}}',
  unansweredCellLabel: '{{topic}}、未解答',
  bands: {
    grey: '判定前',
    red: '苦手',
    orange: 'やや苦手',
    yellow: 'あと一歩',
    green: '得意',
  },
  legend: {
    caption: 'トピックごとの直近{{count}}回の正答率',
    grey: '{{count}}回未満',
    red: '{{limit}}%未満',
    range: '{{from}}–{{to}}%',
    green: '{{from}}%以上',
  },
  start: {
    title: '弱点を見つけよう',
    message: '{{count}}回解答したトピックから色がつきます。',
    action: '学習を始める',
  },
  weak: {
    title_other: '要対策のトピック {{count}}件',
    message: '最優先：{{topic}}（{{percent}}%）',
    action: '苦手をまとめて特訓',
  },
  noWeak: {
    title: '苦手なトピックはありません',
    greyMessage_other: '判定前のトピックが、あと{{count}}件あります。',
    completeMessage: 'すべてのトピックで正答率{{percent}}%以上です。',
    action: '学習を続ける',
  },
  topic: {
    attempts: '解答数',
    accuracy: '正答率',
    due: '復習待ち',
    recentTitle: '最近の解答',
    recentDetail: '{{total}}回中{{correct}}回正解',
    remainingAnswers_other: 'あと{{count}}回解答すると色がつきます。',
    drill: 'このトピックを特訓',
  },
};
