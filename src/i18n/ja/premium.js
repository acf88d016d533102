export default {
  title: "プレミアム",
  headline: "恋バナをもっと素敵に",
  showcaseLabel: "背景のプレビュー：{{name}}。次の背景を見る",
  benefits: {
    backgrounds: "6種類のイラスト背景が使い放題",
    permanence: "解約後も、投稿の背景はそのまま",
  },
  terms: {
    premium_12_months: "12か月プラン",
    premium_6_months: "6か月プラン",
    premium_monthly: "月額プラン",
  },
  saving: "{{percent}}%お得",
  monthlyPrice: "1か月あたり{{price}}",
  billedMonthly: "毎月のお支払い",
  renewalTerms_other: "{{count}}か月ごとに{{price}}で自動更新されます。更新の24時間前までにストアで解約できます。",
  purchase: "購入する",
  restore: "購入を復元",
  legal: { terms: "利用規約", privacy: "プライバシーポリシー" },
  unavailable: {
    title: "現在は購入できません",
    message: "この端末からストアに接続できません。",
  },
  outcomes: {
    pending: "購入は承認待ちです。確定するとプレミアムが使えます。",
    unconfirmed: "購入をまだ確認できていません。次にアプリを開いたときに、自動でもう一度確認します。",
    cancelled: "キャンセルしました。料金は発生していません。",
    inactive: "このストアのアカウントに、復元できるサブスクリプションはありません。",
    failed: "ストアで手続きを完了できませんでした。もう一度お試しください。",
  },
  active: {
    headline: "プレミアムをご利用中",
    badge: "有効",
    expiry: "{{date}}まで",
    manage: "プランを管理",
    renewalHint: "ストアで解約しない限り、この日に自動更新されます。",
  },
};
