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
  crash: {
    title: '問題が発生しました',
    message: 'この画面を表示できませんでした。解答の記録は残っています。',
    restart: 'ホームに戻る',
  },
};
