# Fictional development data. Periods are in days from today.
events:
  - key: confessions
    title: Midnight confessions
    description: Tell us about the words you finally said, or the ones still sitting in your drafts. 言えたひとこと、言えなかったひとことを聞かせてください。
    hashtag: MidnightConfessions
    category: one_sided
    banner: fireworks
    first_day: -4
    last_day: 6
  - key: first_dates
    title: はじめてのデートの思い出
    description: うまくいった日も、大失敗した日も。忘れられない初デートの話を募集します。
    hashtag: 初デート
    category: mutual
    banner: city
    first_day: -20
    last_day: -10
  - key: small_things
    title: The small things
    description: No grand gestures allowed. Share the tiny habit that tells you that you are loved.
    hashtag: SmallThings
    category: married
    banner: hills
    first_day: -40
    last_day: -26
