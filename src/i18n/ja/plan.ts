import type { plan as english } from '../en/plan';
import type { JapaneseTable } from '../japaneseTable';

export const plan: JapaneseTable<typeof english> = {
  title: '学習計画',
  todayTitle: '今日の計画',
  reviewOptional: '試験までは、直前対策だけで大丈夫です。',
  sentences: {
    review_other: '今日は{{count}}問（約{{minutes}}分）です。',
    learn_other: '今日は新規{{count}}問（約{{minutes}}分）です。',
    practice_other: '得点アップにつながる{{count}}問（約{{minutes}}分）',
    done: '今日の計画は完了です',
  },
  countdown: {
    none: '試験日はいつですか？',
    noneDetail: '日付を選ぶと、毎日の計画を立てます。',
    upcoming_other: 'あと{{count}}日',
    today: 'いよいよ本番です',
    past: '次の試験日は？',
    pastDetail: '{{date}}は過ぎました。',
    clear: '日付を消す',
    clearLabel: '試験の日付を消す',
  },
  practice: {
    title: '直前対策',
    description:
      '試験当日の得点がいちばん伸びる問題を選んで出題します。試験が近づくと、ホームでおすすめします。',
    needsDate: '試験日を選ぶと、当日の得点がいちばん伸びる問題を解けるようになります。',
    start: '直前対策を始める',
    dailyGoal: '1日の目標',
    dailyGoalDetail: '解く問題の数',
  },
  pace: {
    warning_other:
      '新規が1日{{pace}}問のペースでは、試験日までに{{count}}問が未学習のまま残ります。',
    fullFix: 'ペースを上げれば間に合います。',
    partialFix: 'ペースを上限まで上げると、残りは{{count}}問になります。',
    noFix: '得点につながる問題から順に出題します。',
    raiseNewLimit: '新規を1日{{newPerDay}}問にする',
    raiseDailyGoal: '1日の目標を{{dailyGoal}}問にする',
    raiseBoth: '新規{{newPerDay}}問・目標{{dailyGoal}}問にする',
    raised: '学習ペースを変更しました',
  },
  readiness: {
    caption: '予想',
    gaugeLabel: '予想スコア{{percent}}%、合格ライン{{passLine}}%',
    pendingGaugeLabel: '予想スコアはまだありません',
    below_other: '合格ラインまで\nあと{{count}}ポイント',
    above_other: '合格ラインより\n{{count}}ポイント上',
    level: '合格ラインに到達',
    largestGain: '伸びしろ：{{topic}}',
    drill: '特訓する',
    drillLabel: '特訓する：{{topic}}',
    pendingTitle: '予想スコア',
    pending_other: 'あと{{count}}問で表示',
    pendingProgress: '{{requiredCount}}問中{{seenCount}}問を学習済み',
    openProgress: '分野別',
    openProgressLabel: '分野別の予想スコアを見る',
  },
  method: {
    title: '予想スコアの計算方法',
    seen: {
      title: '学習した問題',
      body: '今日の時点で覚えている見込みに、勘で当たる分を足して数えます。日がたつと下がり、復習すると戻ります。前回間違えた問題は、勘で当たる分だけを数えます。',
    },
    unseen: {
      title: 'まだ学習していない問題',
      body: '勘で当たる4分の1として数えます。模擬試験の解答は、予想スコアには反映されません。',
    },
    weights: {
      title: '分野ごとの配点',
      body: '模擬試験と同じ比率で合計します。ゲージの印は合格ライン（{{passLine}}%）で、このアプリ独自の目安です。',
    },
    caveat:
      'このアプリの{{questionCount}}問を解いた場合の予想です。本番では別の問題が出るため、合否を予測するものではありません。',
  },
  calendar: {
    previousMonth: '前の月',
    nextMonth: '次の月',
    examDate: '試験日',
    today: '今日、{{date}}',
    describedDay: '{{date}}：{{description}}',
  },
};
