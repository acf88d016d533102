export default {
  title: "Premium",
  headline: "Dress up every story",
  showcaseLabel: "Background preview: {{name}}. Show the next one",
  benefits: {
    backgrounds: "Six illustrated backgrounds",
    permanence: "They stay on your stories, even if you stop",
  },
  terms: {
    premium_12_months: "12 months",
    premium_6_months: "6 months",
    premium_monthly: "Monthly",
  },
  saving: "Save {{percent}}%",
  monthlyPrice: "{{price}} a month",
  billedMonthly: "Billed every month",
  renewalTerms_one: "Renews at {{price}} every month until you cancel in your store account, at least 24 hours ahead.",
  renewalTerms_other:
    "Renews at {{price}} every {{count}} months until you cancel in your store account, at least 24 hours ahead.",
  purchase: "Purchase",
  restore: "Restore",
  legal: { terms: "Terms", privacy: "Privacy" },
  unavailable: {
    title: "Purchases are unavailable",
    message: "The store can't be reached right now.",
  },
  outcomes: {
    pending: "Your purchase is waiting for approval. Premium unlocks as soon as the store confirms it.",
    unconfirmed:
      "We couldn't confirm your purchase yet. It's safe, and Koyoi will try again the next time you open it.",
    cancelled: "Cancelled. You haven't been charged.",
    inactive: "This store account has no active subscription to restore.",
    failed: "The store couldn't complete that. Please try again.",
  },
  active: {
    headline: "Premium is yours",
    badge: "Active",
    expiry: "Until {{date}}",
    manage: "Manage subscription",
    renewalHint: "It renews on that date unless you cancel in your store account.",
  },
};
