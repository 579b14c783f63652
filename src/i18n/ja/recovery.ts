import type { recovery as english } from '../en/recovery';
import type { JapaneseTable } from '../japaneseTable';

export const recovery: JapaneseTable<typeof english> = {
  saveFailed: '学習記録を保存できませんでした。再試行しますか？',
  load: {
    title: '学習記録を読み込めません',
    unreadable:
      '端末のストレージが応答しませんでした。記録はそのまま残っています。再試行するか、アプリを開き直してください。',
    damaged: '保存された学習記録が壊れています。記録の変更や削除はしていません。',
    newerFormat:
      '新しいバージョンのTeichakuで保存された記録です。アプリを更新すると開けます。記録はそのまま残っています。',
    settingsTitle: '設定を読み込めません',
    settingsDamaged: '学習記録は無事です。設定だけが読み込めませんでした。',
    useDefaultSettings: '初期設定で続ける',
    fallbackTitle: '再試行しても直らないとき',
  },
  records: {
    title: '一部の記録を読み込めません',
    message: '復習の予定、連続記録、ブックマークはそのまま残っています。',
    listTitle: '壊れている記録',
    logs: '過去の解答履歴 {{count}}件',
    logsDetail: '正答率と復習の予定には反映済みです。',
    mock: '{{date}}の模擬試験',
    mockDetail: 'スコア {{percent}}%',
    moreMocks_other: 'ほかの模擬試験 {{count}}回',
    errorReports: 'エラーレポート',
    errorReportsDetail: '学習記録は含まれていません。',
    discard: 'これらを削除して続ける',
    confirmTitle: '壊れた記録を削除しますか？',
    confirmMessage:
      '元には戻せません。一時的なエラーのこともあるため、アプリを開き直してもこの画面が出る場合に削除してください。',
    confirm: '削除する',
    stillDamaged: 'まだ読み込めません。アプリを開き直してみてください。',
    storageFailed: '端末のストレージが応答しませんでした。記録はそのまま残っています。',
  },
  crash: {
    title: '問題が発生しました',
    message: 'この画面を表示できませんでした。解答の記録は残っています。',
    restart: 'ホームに戻る',
  },
};
