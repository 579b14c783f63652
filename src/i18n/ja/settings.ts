import type { settings as english } from '../en/settings';
import type { JapaneseTable } from '../japaneseTable';

export const settings: JapaneseTable<typeof english> = {
  study: {
    title: '学習',
    newPerDay: '1日の新規',
    newPerDayHelp_other: '毎日の復習に、初めての問題を{{count}}問まで加えます。',
    newPaused: '新規問題はお休み中です。復習には、解いたことのある問題だけが出ます。',
    memoryTarget: '記憶の目標',
    memoryTargetHelp:
      '思い出せる確率が{{percent}}%まで下がるころに、もう一度出題します。高くするほど忘れにくくなり、復習の回数は増えます。迷ったら90%がおすすめです。',
    examPlan: '試験日と1日の目標',
    examPlanDetail: '{{date}}・1日{{goal}}問',
    noExamDate: '試験日は未設定',
  },
  reminder: {
    title: 'リマインダー',
    switch: '毎日お知らせする',
    switchDetail: 'チャレンジ達成日は通知なし',
    time: '通知の時刻',
    permissionDenied:
      '通知が許可されていません。端末の設定で許可してから、もう一度オンにしてください。',
    openSettings: '端末の設定を開く',
    openSettingsFailed: '端末の設定を開けませんでした。ホーム画面から開いてください。',
    syncFailed: 'リマインダーを更新できませんでした。',
  },
  notification: {
    title: '今日のチャレンジの時間です',
    body: '5問だけ、数分で終わります。忘れる前に確かめましょう。',
    channelName: '毎日のリマインダー',
  },
  display: {
    title: '表示',
    language: '言語',
    languageDetail: '問題と解説も切り替わります',
    languages: { ja: '日本語', en: 'English' },
    appearance: '外観',
    appearances: { system: '自動', light: 'ライト', dark: 'ダーク' },
  },
  reset: {
    title: '学習記録をリセット',
    detail: '設定はそのまま残ります',
    question: '学習記録をリセットしますか？',
    consequence:
      '解答の履歴、復習の予定、連続記録、模擬試験の結果、ブックマークをすべて削除します。元には戻せません。設定はそのまま残ります。',
    fieldLabel: '確認のため {{keyword}} と入力してください',
    confirm: 'リセットする',
    running: 'リセット中…',
    succeeded: '学習記録をリセットしました。',
    failed: '端末に書き込めず、リセットできませんでした。記録は削除されていません。',
  },
  about: {
    title: 'このアプリについて',
    subtitle: 'データサイエンス試験対策ドリル',
    version: 'バージョン {{version}}',
  },
  officialInfo: {
    title: '公式情報について',
    openSite: '公式サイトを開く',
    openSiteFailed: 'ブラウザを開けませんでした。{{url}} をご覧ください。',
    unofficial: {
      title: '非公式のアプリです',
      body: 'Teichakuは、データサイエンティスト検定（DS検定）リテラシーレベルの学習用アプリです。試験の実施団体とは関係がなく、公認も受けていません。',
    },
    sources: {
      title: '最新情報は公式サイトで',
      body: '日程、出題範囲、試験形式、受験要件は変わることがあります。申し込む前に、データサイエンティスト協会の公式サイトで確認してください。',
    },
    estimates: {
      title: '数値は独自の目安です',
      body: '合格ライン（{{passLine}}%）と分野ごとの出題比率は、このアプリ独自の推定です。アプリ内のスコアは合格を保証するものではありません。',
    },
    questions: {
      title: '収録問題について',
      body: '問題はすべてオリジナルです。過去問ではなく、出題範囲のすべてを網羅してもいません。作成と確認はAIモデルが行っており、誤りを含む可能性があります。疑問に思ったら、信頼できる参考書で確かめてください。',
    },
    credit: {
      title: '出典',
      body: '分野とトピックの構成は、次の資料をもとにしています。\n一般社団法人データサイエンティスト協会 スキルチェックリストを改変',
    },
  },
  privacy: {
    title: 'プライバシー',
    tracking: {
      title: '送信も追跡もしません',
      body: 'このバージョンのTeichakuは、データを外部に送信せず、トラッキングも行いません。アカウント登録や広告はなく、オフラインで使えます。',
    },
    storage: {
      title: '学習記録はこの端末に',
      body: '解答、模擬試験の結果、ブックマーク、設定は、この端末に保存されます。学習記録は設定画面からいつでも削除できます。',
    },
    installId: {
      title: 'インストールIDとエラー報告',
      body: '初回起動時に、ランダムなインストールIDを作成します。不具合が起きると、このID、アプリのバージョン、日時、エラーの内容を報告として端末内に保管します。このバージョンでは送信しません。',
    },
    backups: {
      title: 'バックアップ',
      body: 'iCloudやGoogleなど端末のバックアップを有効にしている場合、学習記録もその対象になります。書き出したファイルは自分で選んだ場所にだけ送られ、インストールIDは含まれません。',
    },
  },
  licenses: {
    title: 'ライセンス',
    introduction: 'Teichakuは、次のオープンソースのフォントとライブラリを使用しています。',
    fonts: 'フォント',
    libraries: 'ライブラリ',
    noText:
      '{{license}}ライセンスで公開されています。パッケージにライセンス本文は含まれていません。',
  },
};
