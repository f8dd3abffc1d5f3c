import type { en } from './en';

/** The keys of `Source` without its singular forms, which Japanese does not have. */
type Translation<Source> = {
  [Key in keyof Source as Key extends `${string}_one` ? never : Key]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};

export const ja: Translation<typeof en> = {
  common: {
    appName: 'Hayatori',
    all: 'すべて',
    back: '戻る',
    cancel: 'キャンセル',
    close: '閉じる',
    dismiss: 'シートを閉じる',
    home: 'ホーム',
    loading: '読み込み中',
    next: '次へ',
    saveFailed: '保存できませんでした。もう一度お試しください',
    start: '開始',
    tryAgain: 'もう一度試す',
  },
  units: {
    cardCount_other: '{{count}}枚',
    secondSymbol: '秒',
    seconds: '{{seconds}}秒',
  },
  errors: {
    deck: {
      title: '札を読み込めませんでした',
      message: '札のデータが壊れています。アプリを更新してください。記録はそのまま残っています。',
    },
    newerData: {
      title: 'アプリを更新してください',
      message: '記録は新しいバージョンで保存されています。更新すると、そのまま開けます。',
    },
    storage: {
      title: '記録を開けませんでした',
      message: '記録は削除されていません。端末の空き容量を確認して、もう一度お試しください。',
    },
    render: {
      title: '問題が発生しました',
      message: '画面を表示できませんでした。保存済みの記録は残っています。',
    },
    load: {
      title: '読み込めませんでした',
      message: '記録を読み込めませんでした。削除はされていません。',
    },
  },
  cards: {
    allGroups: 'すべての音',
    allLengths: 'すべての字数',
    emptySet: '該当する札がありません。条件を変えるか、札を選んでください。',
    kimarijiLength: '決まり字の長さ',
    noWeakCards: '該当する苦手札はありません。5回以上解いて正答率が70%未満の札が苦手札になります。',
    number: '{{number}}番',
    selectedCount_other: '{{count}}枚',
    soundGroup: '最初の音',
    soundGroupName: '{{kana}}',
    syllableCount_other: '{{count}}字決まり',
    torifudaLabel: '取り札：{{text}}',
    weakOnly: '苦手札のみ',
    yomifudaLabel: '上の句：{{text}}',
  },
  picker: {
    title: '札を選ぶ',
    clearSearch: '検索を消去',
    deselectAll: '選択を解除',
    empty: '該当する札がありません。',
    emptyHint: '上の句の最初の音や歌番号で探すか、条件を減らしてください。',
    search: '札を検索',
    searchPlaceholder: 'かな・ローマ字・歌番号',
    selectAll: 'すべて選択',
    useCards_other: '{{count}}枚で決定',
  },
  session: {
    endRun: '練習をやめる',
    leave: 'やめる',
    leaveMessage:
      '途中でやめた練習はベスト記録になりません。採点済みの解答は札ごとの成績に残ります。',
    leaveTitle: '練習をやめますか？',
    pause: '一時停止',
    paused: '一時停止中',
    pausedMessage: '計測を止めています。',
    resume: '再開',
    stay: '続ける',
  },
  result: {
    title: '結果',
    average: '平均反応時間',
    correct: '正解',
    fastest: '最速',
    firstBest: '最初のベスト記録です',
    fasterThanBest: 'ベストを{{seconds}}秒更新',
    slowerThanBest: 'ベストまであと{{seconds}}秒',
    tiedWithBest: 'ベストと同タイム',
    retryMissed: '間違えた札を復習',
    runAgain: 'もう一度',
    saveAgain: '再保存',
    slowest: '最遅',
    total: '合計',
    unsaved: 'まだ保存できていない練習記録があります。',
    worstFirst: '間違えた札・遅い札から',
  },
  home: {
    bestAverage: 'ベスト平均',
    sessionUnit_other: '回',
    today: '今日の練習',
    trainerDescription: '決まり字を入力して、\n反応をミリ秒で計測',
  },
  trainer: {
    title: '決まり字',
    answer: '決まり字',
    answerPlaceholder: 'かな・ローマ字',
    bestForSet: 'この条件のベスト：',
    bestRequirement:
      'ベスト記録には、{{cardCount}}種類以上の札で{{answerCount}}問以上の正解（60秒以内）が必要です。',
    newBest: 'ベスト平均を更新',
    order: '出題順',
    orders: {
      random: 'ランダム',
      canonical: '歌番号順',
    },
    prompt: '出題',
    prompts: {
      upperVerse: '上の句',
      torifuda: '取り札',
    },
    questions: '問題数',
    skip: 'パス',
    skipped: 'パス',
    wrongCount_other: '誤答{{count}}回',
  },
  modes: {
    trainerUpperVerse: '決まり字（上の句）',
    trainerTorifuda: '決まり字（取り札）',
    flow: '札流し',
    simulator: '配置練習',
    blind: '暗記練習',
    kimarijiChange: '決まり字変化',
    practiceMatch: '模擬試合',
  },
  cardDetail: {
    drill: 'この札を練習',
    drillWithTomofuda: '友札と一緒に練習',
    figures: 'この札の成績',
    noTomofuda: '友札はありません。「{{decidingKana}}」で始まる歌はこの一首だけです。',
    notPractised: 'この札はまだ練習していません。',
    similarTorifuda: '書き出しが似ている取り札',
    thisCard: 'この札',
    tomofuda: '友札',
    tomofudaExplanation_other:
      '「{{opening}}」で始まる歌はほかに{{count}}首。「{{decidingKana}}」で決まります。',
  },
  stats: {
    accuracy: '正答率',
    attempts: '解答数',
    average: '平均',
  },
};
