# Fictional development data. None of these members exists.
# A member's email address is <handle>@example.com unless the entry names one.
members:
  - handle: koyoi_demo
    email: demo@example.com
    name: Mika
    bio: Two years with the man who returned my umbrella. I read here on the last train home.
    interests: [mutual, one_sided, advice]
    follows: [koyoi_premium, maple_and_co, juniper_j, paper_crane, clementine, auntie_bea, aoi_sora, komugi_mama]
    mutes: [hot_takes_rex]
  - handle: koyoi_premium
    email: premium@example.com
    name: Luna
    bio: Night-shift nurse. In love with a baker, so we meet at 5 a.m.
    avatar: moon
    is_premium: true
    shows_handle: true
    interests: [mutual, secret]
    follows: [koyoi_demo, maple_and_co, late_train, auntie_bea, aoi_sora]
  - handle: koyoi_moderator
    email: moderator@example.com
    name: Koyoi Team
    bio: Events and community news. イベントのお知らせをお届けします。
    avatar: stars
    is_moderator: true
    shows_handle: true
  - handle: maple_and_co
    name: Maple
    bio: Married eleven years. Two kids, one elderly beagle, no matching socks.
    interests: [married, advice]
    follows: [koyoi_demo, auntie_bea, juniper_j, second_draft, komugi_mama]
  - handle: juniper_j
    name: Juniper
    bio: She said yes in the cereal aisle. Planning a very small wedding with very large opinions.
    avatar: hills
    is_premium: true
    shows_handle: true
    interests: [same_sex, married]
    follows: [koyoi_demo, late_train, shiori_to, maple_and_co, auntie_bea]
  - handle: paper_crane
    name: Paper Crane
    bio: Grad student. I have never borrowed so many library books in my life.
    is_premium: true
    interests: [one_sided, advice]
    follows: [koyoi_demo, koyoi_premium, auntie_bea, aoi_sora, clementine]
  - handle: late_train
    name: Theo
    bio: Came out at 29. Doing all the teenage feelings late and with a pension plan.
    interests: [same_sex, mutual]
    follows: [juniper_j, haru_bento, auntie_bea, paper_crane]
  - handle: front_row_fern
    name: Fern
    bio: Accountant by day. Owner of nine copies of the same album, for reasons.
    interests: [oshi]
    follows: [penlight_mio, paper_crane, koyoi_premium, koyoi_moderator]
  - handle: second_draft
    name: Wren
    bio: 41, divorced, dating again. Reporting from the field so you don't have to.
    interests: [seeking, advice]
    follows: [koyoi_demo, auntie_bea, maple_and_co, hoji_latte]
  - handle: clementine
    name: Clementine
    bio: 5,400 miles and eight time zones. Fluent in airport goodbyes.
    avatar: sea
    interests: [mutual, advice]
    follows: [koyoi_demo, kinako_mochi, paper_crane, juniper_j, auntie_bea]
  - handle: auntie_bea
    name: Bea
    bio: 68. One great love, forty-one years. My granddaughter thinks I use this phone for the weather.
    interests: [advice, married]
    follows: [koyoi_demo, paper_crane, second_draft, late_train, maple_and_co]
  - handle: aoi_sora
    name: あおい
    bio: 大学3年。同じゼミの人に片思いして、もうすぐ1年になります。
    is_premium: true
    interests: [one_sided, advice]
    follows: [koyoi_demo, yoru_neko, komugi_mama, tsukimi_udon, paper_crane]
  - handle: yoru_neko
    name: よる
    bio: 社会人4年目。友達歴7年の人を、今さら好きになりました。
    interests: [one_sided, mutual]
    follows: [aoi_sora, tsukimi_udon, hoji_latte, kinako_mochi]
  - handle: komugi_mama
    name: こむぎ
    bio: 結婚9年目、5歳と2歳の母。寝かしつけのあとに夫の観察記録を書いています。
    interests: [married]
    follows: [koyoi_demo, maple_and_co, shiori_to, aoi_sora, yoru_neko]
  - handle: shiori_to
    name: しおり
    bio: 彼女と猫と三人暮らし。職場では「ルームシェア」ということになっています。
    avatar: city
    is_premium: true
    interests: [same_sex, secret]
    follows: [haru_bento, juniper_j, komugi_mama, penlight_mio]
  - handle: penlight_mio
    name: みお
    bio: 推しの担当カラーは水色。持ち物がだいたい水色。
    avatar: fireworks
    is_premium: true
    shows_handle: true
    interests: [oshi]
    follows: [front_row_fern, aoi_sora, shiori_to, koyoi_moderator]
  - handle: hoji_latte
    name: ほうじ茶ラテ
    bio: 34歳、婚活2年目。お見合いのたびに喫茶店に詳しくなっていく。
    interests: [seeking, advice]
    follows: [second_draft, komugi_mama, yoru_neko, tsukimi_udon]
  - handle: tsukimi_udon
    name: 月見うどん
    bio: 社内恋愛1年半。会社では敬語、家ではタメ口。
    interests: [secret, mutual]
    follows: [koyoi_premium, yoru_neko, aoi_sora, shiori_to]
  - handle: haru_bento
    name: はる
    bio: 彼氏の弁当を作り続けて4年。卵焼きは甘い派に改宗しました。
    interests: [same_sex]
    follows: [shiori_to, late_train, komugi_mama, kinako_mochi]
  - handle: kinako_mochi
    name: きなこ
    bio: 遠距離3年目。夜行バスのことなら何でも聞いてください。
    interests: [mutual]
    follows: [clementine, yoru_neko, haru_bento, aoi_sora]
  - handle: hot_takes_rex
    name: Rex
    bio: Just being honest. If that upsets you, you're the problem.
    reports: { front_row_fern: harassment }
    is_disruptive: true
  - handle: lucky_coins_88
    name: Lucky Coins
    bio: Ask me how I retired at 24.
    is_disruptive: true
  # The longest handle, name and bio that the API accepts, for checking layouts.
  - handle: longest_handle_20chr
    name: Wilhelmina Featherstonehaugh ♡
    bio: >-
      I have never told a short story in my life and I do not intend to start now. Happily married, chronically early,
      and always the last to finish a birthday card!!
    interests: [mutual, one_sided, secret, married, same_sex, oshi, advice, seeking, other]
    follows: [auntie_bea, maple_and_co]
