import type { backup as english } from '../en/backup';
import type { JapaneseTable } from '../japaneseTable';

export const backup: JapaneseTable<typeof english> = {
  title: '学習記録',
  nothingChanged: '学習記録と設定は変更していません。',
  export: {
    title: 'バックアップを保存',
    detail: '記録と設定を書き出す',
    running: 'バックアップを作成中…',
    tooLarge:
      '学習記録がバックアップの上限（{{megabytes}}MB）を超えています。記録はそのまま残っています。',
    failed:
      'バックアップを書き出せませんでした。記録は変更していません。端末の空き容量を確認して、もう一度お試しください。',
  },
  restore: {
    title: 'バックアップから復元',
    detail: '書き出したファイルを選ぶ',
    validating: 'ファイルを確認中…',
    writing: '復元中…',
    keepOpen: 'このままお待ちください。',
    question: 'この内容で復元しますか？',
    consequence: '{{date}}のバックアップです。この端末の学習記録と設定は、すべて置き換わります。',
    confirm: '置き換えて復元',
    succeeded: 'バックアップから復元しました。',
    failedTitle: '復元できませんでした',
    failedCause: '端末に保存できませんでした。空き容量を増やしてから再試行してください。',
  },
  comparison: {
    current: '現在',
    backup: '復元後',
    totals: {
      answerCount: '解答数',
      mockCount: '模擬試験',
      bookmarkCount: 'ブックマーク',
      bestStreak: '連続日数のベスト',
    },
    comparedRow: '{{label}}：現在{{current}}、復元後{{backup}}',
    backupRow: '{{label}}：復元後{{backup}}',
    fewerAnswers_other: 'このバックアップは、現在より解答が{{count}}件少なくなっています。',
    unknownLoss: '読み込めなかった学習記録は削除されます。',
  },
  refusal: {
    title: 'このファイルは復元できません',
    causes: {
      tooLarge: 'ファイルが大きすぎます。復元できるのは{{megabytes}}MBまでです。',
      empty: 'ファイルが空です。クラウド上にある場合は、先にダウンロードしてください。',
      truncated:
        'バックアップが途中で切れています。コピーやダウンロードをやり直すか、もう一度書き出してください。',
      foreign:
        'Teichakuのバックアップではありません。名前が teichaku-backup で始まるファイルを選んでください。',
      newerFormat:
        '新しいバージョンのTeichakuで作られたバックアップです。アプリを更新してからお試しください。',
      damaged: 'バックアップが壊れているか、書き換えられています。別のファイルを選んでください。',
      unreadable:
        'ファイルを開けませんでした。クラウド上にある場合は、先にダウンロードしてください。',
    },
  },
};
