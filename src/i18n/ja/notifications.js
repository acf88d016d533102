export default {
  title: "お知らせ",
  openPreferences: "通知の設定",
  unread: "未読",
  sections: { today: "今日", earlier: "それ以前" },
  predicates: {
    like: "さんがいいねしました",
    comment: "さんがコメントしました",
    follow: "さんにフォローされました",
    event: "が始まりました",
  },
  empty: {
    title: "お知らせはまだありません",
    message: "いいねやコメント、フォローがあると、ここに届きます。",
  },
  permission: {
    turnOn: "オンにする",
    undetermined: {
      all: "コメントやリマインダーを通知で受け取れます。",
      reminders: "リマインダーには通知の許可が必要です。",
    },
    denied: {
      all: "通知がオフのため、リマインダーが届きません。",
      reminders: "通知がオフのため、リマインダーは使えません。",
    },
  },
  primer: {
    title: "大切な瞬間を見逃さない",
    activity: { title: "コメントやいいね", detail: "投稿への反応がすぐにわかります。" },
    reminders: { title: "記念日や予定", detail: "思い出カレンダーからお知らせします。" },
    privacy: { title: "ロック画面でも安心", detail: "名前や投稿の内容は表示されません。" },
    accept: "通知をオンにする",
    decline: "あとで",
  },
  preferences: {
    title: "受け取る通知",
    like: "いいね",
    comment: "コメント",
    follow: "フォロー",
    event: "イベント",
    registrationFailed: "通知の設定を反映できませんでした。",
    reminderTitles: "リマインダーにタイトルを表示",
    reminderTitlesDetail: "オンにすると、ロック画面を見た人にも予定のタイトルが見えます。",
  },
  channels: { activity: "アクティビティ", reminders: "リマインダー" },
};
