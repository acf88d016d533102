# Fictional development data. Every story and comment is invented.
# A comment is `handle: text`. `likes` is the number of members who like the story.
stories:
  - author: aoi_sora
    age: 21m
    category: one_sided
    background: sakura
    event: confessions
    likes: 18
    body: 帰り道が同じだけで、今日も一日ぜんぶ報われた気がする。
    comments:
      - yoru_neko: 信号が赤だとうれしいやつだ。
      - aoi_sora: 今日は三回とも青でした。くやしい。
      - komugi_mama: その道、十年たっても覚えてますよ。
  - author: yoru_neko
    age: 48m
    category: one_sided
    likes: 12
    body: 来週はじめて二人でごはんに行きます。これってデートって呼んでいいのかな。服、三回着替えてまだ決まらない。
    comments:
      - tsukimi_udon: 一週間前から着替えてる時点でデートです。
      - hoji_latte: 迷ったら、座ったときに楽なほう。経験者より。
      - yoru_neko: 七年もジャージ姿を見せてきた相手なのに、なんでこんなに緊張するんだろう。
  - author: komugi_mama
    age: 1h35m
    category: married
    likes: 19
    body: |-
      5歳の娘が「大きくなったらパパと結婚する」と言ったら、夫が正座して「ごめん、パパはママが好きなんだ」と本気で断っていた。

      娘は大泣き。私は台所でちょっと泣いた。
    comments:
      - shiori_to: 誠実すぎる。
      - haru_bento: 娘さんの初失恋、相手が強すぎますね。
      - komugi_mama: 今朝は「じゃあ犬と結婚する」と立ち直っていました。
  - author: tsukimi_udon
    age: 2h25m
    category: secret
    background: dusk
    likes: 14
    body: 会議で「その件は持ち帰って検討します」と言った彼が、本当にうちに持ち帰ってきた。
    comments:
      - yoru_neko: 検討結果を教えてください。
      - tsukimi_udon: 鍋を食べながら否決しました。
  - author: penlight_mio
    age: 3h15m
    category: oshi
    background: fireworks
    likes: 13
    body: 推しが「明日も生きててね」って言うから、歯医者を予約した。
    comments:
      - haru_bento: いちばん正しい受け取り方。
  - author: shiori_to
    age: 4h20m
    category: same_sex
    pictures: [city]
    likes: 17
    body: パートナーシップの宣誓をしてきました。窓口の方が書類をそろえたあと、小さな声で「おめでとうございます。私、今日これが一番うれしい仕事です」って。帰り道の景色を残しておきます。
    comments:
      - haru_bento: おめでとうございます！うちも春に行く予定です。
      - komugi_mama: 末永くお幸せに。猫ちゃんにもよろしく。
      - shiori_to: ありがとうございます。猫は書類の上で寝ています。
  - author: hoji_latte
    age: 5h40m
    category: seeking
    likes: 11
    body: |-
      お見合い23人目。会話は弾まないし、今回もだめかなと思っていたら、帰りぎわにその人が、倒れていた知らない人の自転車を五台ぜんぶ起こしていた。

      私がもう改札に入ったと思っていたらしい。はじめて自分から「また会いたいです」と送りました。
    comments:
      - komugi_mama: 結婚生活で効いてくるのは会話より自転車のほうです。
      - hoji_latte: 返事きました。「緊張して何も話せずすみません。ぜひ」だそうです。
  - author: kinako_mochi
    age: 7h10m
    category: mutual
    background: ocean
    likes: 12
    body: 「月がきれいだよ」と送ったら「こっちは雨だから、そのまま見てて」と返ってきた。
  - author: yoru_neko
    age: 9h
    category: secret
    is_anonymous: true
    event: confessions
    likes: 10
    body: 告白の下書きが、メモ帳に41件あります。いちばん古いのは三年前。いちばん新しいのは「好き」の二文字まで短くなりました。あとは送るだけなんですが。
    comments:
      - aoi_sora: 三年かけて推敲した二文字、強い。
      - yoru_neko: 次に短くしたら消えてしまうので、今月中に言います。
  - author: haru_bento
    age: 12h
    category: same_sex
    likes: 15
    body: けんかした翌朝、腹が立ったので弁当を白米だけにした。昼に彼から写真が届いた。コンビニの海苔を手でちぎって「ゴメン」と貼ってあった。おかずは二段目に入れてあったのに、気づいてない。
    comments:
      - shiori_to: 二段目を用意してるはるさんも大概です。
  - author: aoi_sora
    age: 15h
    category: advice
    likes: 7
    body: 好きな人に貸した本が、付箋つきで返ってきました。貼ってあったのは主人公が告白するページ。ただの剥がし忘れでしょうか。聞いてもいいと思いますか？
    comments:
      - tsukimi_udon: 借りた本に付箋を貼ったまま返す人はいません。
      - hoji_latte: 別のページに付箋を貼って、もう一回貸しましょう。
      - aoi_sora: 返事のページ、探してきます。
  - author: kinako_mochi
    age: 18h
    category: mutual
    pictures: [moon, city]
    likes: 10
    body: 二か月ぶりのデート。行きたい店を十軒もリストにしていたのに、結局ずっと川沿いを歩いてしゃべって終わった。リストは次回に持ち越し。これで四回目の持ち越し。
  - author: komugi_mama
    age: 23h
    category: married
    background: mint
    likes: 13
    body: 夫のスマホの私の登録名が、付き合う前の「バイト先の親切な人」のままだった。
    comments:
      - kinako_mochi: 変えないでほしい。
  - author: penlight_mio
    age: 28h
    category: oshi
    likes: 9
    body: 恋人に推しのことを打ち明けたら、黙って部屋を出ていった。終わったと思った。戻ってきた彼の手には、同じグループの別メンバーのうちわ。次のデートは現場です。
    comments:
      - shiori_to: 同担じゃなくて本当によかった。
  - author: hoji_latte
    age: 33h
    category: advice
    likes: 6
    body: 「いい人だけどドキドキしない」って、お断りする理由になりますか。一緒にいると眠くなるくらい安心はするんです。結婚している方の意見を聞きたいです。
    comments:
      - komugi_mama: 私は夫との三回目のデートで寝ました。あれが決め手でした。
      - haru_bento: 会えない日に思い出すかどうか、で考えてみては。
      - hoji_latte: そういえば今日、スーパーでその人の好きな梨を見て思い出しました。
  - author: tsukimi_udon
    age: 39h
    category: secret
    likes: 12
    body: 誰にもばれていない自信があったのに、清掃のおばちゃんに「あんたたち、同じ柔軟剤やね」と言われた。今日から別々の洗剤を使います。
  - author: shiori_to
    age: 45h
    category: same_sex
    background: love_letter
    likes: 14
    body: 祖母から届いたみかんの箱に、今年から湯のみが二つ入っていた。何も聞かれていないし、何も言っていない。
    comments:
      - aoi_sora: おばあさま……。
  - author: haru_bento
    age: 50h
    category: advice
    is_anonymous: true
    likes: 8
    body: 恋人のことは大好きなのに、ときどき一人になりたくて、用もないのに一駅手前で降りて歩いて帰ります。これって冷めてきたということなんでしょうか。
    comments:
      - komugi_mama: 私はスーパーの駐車場で十五分ぼーっとします。ちゃんと帰りたくなるなら大丈夫。
      - haru_bento: 毎回、途中でふたり分のアイスを買ってしまいます。大丈夫そうですね。
  - author: yoru_neko
    age: 56h
    category: one_sided
    background: blush
    likes: 11
    body: 「お前といると楽だわ」で三日喜んで、四日目から落ち込んでいる。
  - author: aoi_sora
    age: 62h
    category: one_sided
    event: confessions
    likes: 9
    body: 昨日告白した。正確には、電車が通過している間に言った。「え、なに？」と聞かれて「快速って速いねって言った」と答えた。次は各駅停車のときに言います。
    comments:
      - penlight_mio: リハーサルは大事。
      - lucky_coins_88: 恋も投資もタイミング！必ず儲かる方法、教えます。
  - author: hoji_latte
    age: 70h
    category: seeking
    background: mint
    likes: 8
    body: 条件の欄を全部消して「おいしいときに、おいしいと言う人」とだけ書き直した。
  - author: penlight_mio
    age: 78h
    category: oshi
    pictures: [stars]
    likes: 12
    body: 天井席から見たペンライトの海。推しは米粒より小さかったけど、「いちばん上まで見えてるよ」の一言で交通費の元は取れました。
  - author: komugi_mama
    age: 86h
    category: married
    likes: 15
    body: 子どもを実家に預けて、三年ぶりに夫婦でデート。「今日は子どもの話は禁止ね」と決めて、八分で沈黙して、結局ふたりで子どもの動画を見ながらパスタを食べた。最高だった。
  - author: kinako_mochi
    age: 104h
    category: advice
    likes: 5
    body: 遠距離の電話、話すことがない日はどうしていますか。無言が続くと、つまらないと思われていないか不安になります。
    comments:
      - haru_bento: つないだまま別々に家事をしてました。生活音だけでけっこう満たされます。
      - yoru_neko: 無言でも切らないのが答えだと思う。
  - author: tsukimi_udon
    age: 116h
    category: secret
    background: ocean
    likes: 10
    body: 社内チャットの「承知しました。」に句点が二つあったら「好き」という意味です。今日、部長に二つ付けて送りました。
    comments:
      - hoji_latte: 部長、おめでとうございます。
  - author: shiori_to
    age: 128h
    category: other
    likes: 9
    body: 十年前の私へ。図書室でこっそり検索していたあの言葉の先には、ちゃんと生活があります。ごみ出しの当番でもめたり、猫の寝相で笑ったりする、ふつうの生活です。安心して大人になってください。
  - author: yoru_neko
    age: 142h
    category: one_sided
    likes: 8
    body: 好きだと気づいたのは、居酒屋で彼が何も言わずに私の皿からパクチーを回収したとき。七年間ずっとそうしてくれていたことに、その日はじめて気がついた。
  - author: haru_bento
    age: 160h
    category: same_sex
    pictures: [hills]
    likes: 11
    body: 彼の実家にはじめて行った。お父さんはほとんど口をきかなかったけど、帰りに畑の大根を二本抜いて「重いから一本ずつ持て」と。駅までの道です。
  - author: aoi_sora
    age: 180h
    category: one_sided
    background: starlight
    likes: 13
    body: 既読がつくまでの私と、ついてからの私は、どっちも何も手につかない。
  - author: hoji_latte
    age: 205h
    category: other
    is_anonymous: true
    likes: 7
    allows_comments: false
    body: 五年付き合った人の合鍵を、やっと郵便で返しました。切手代は110円。五年って、25グラムもなかった。返事はいりません。書きたかっただけです。
  - author: penlight_mio
    age: 225h
    category: oshi
    background: aurora
    likes: 10
    body: 二次元の推しの年齢を、今日追い越しました。これからは私が守る番です。
  - author: komugi_mama
    age: 260h
    category: married
    event: first_dates
    likes: 14
    body: 初デートは動物園。緊張した夫は全部の解説板を音読した。九年後の今、同じ動物園で、同じ解説板を、娘を肩車して音読している。
  - author: kinako_mochi
    age: 290h
    category: mutual
    event: first_dates
    likes: 9
    body: 初デートで新しい靴をはいて、三十分で靴ずれした。隠していたつもりだったのに、彼が急に「俺、ベンチめぐりが趣味なんだよね」と言い出した。そんな趣味はないと、あとで知りました。
    comments:
      - aoi_sora: やさしい嘘の最高峰。
  - author: tsukimi_udon
    age: 335h
    category: secret
    event: first_dates
    likes: 8
    body: 会社の人に会わないように、初デートは電車で二時間の水族館にした。クラゲの前で、経理の先輩と営業の課長に会った。四人とも何も見なかったことになっている。
  - author: shiori_to
    age: 390h
    category: same_sex
    background: city_lights
    event: first_dates
    likes: 12
    body: 三回遊んだあと、勇気を出して「私はデートのつもりでした」と言ったら、「私は一回目からそのつもりでした」と少し怒られた。
  - author: hoji_latte
    age: 445h
    category: seeking
    likes: 6
    body: 友達の結婚式でブーケを取りにいかなくなって三年。今日は真正面に飛んできたので、反射でレシーブしてしまった。元バレー部です。ご縁、お待ちしています。
  - author: haru_bento
    age: 500h
    category: same_sex
    background: blush
    likes: 9
    body: 「おかえり」を言う係と言われる係、どっちも好きなので、たまにわざと遠回りして帰る。
  - author: yoru_neko
    age: 555h
    category: advice
    likes: 5
    body: 友達から恋人になった方に質問です。失うのが怖くなかったですか。言わなければ一生となりで笑っていられるのに、と毎晩思ってしまいます。
    comments:
      - shiori_to: 怖かったです。でも、となりで誰かの結婚報告を聞く自分を想像したら、そっちのほうが怖かった。
  - author: penlight_mio
    age: 610h
    category: oshi
    likes: 7
    body: 本人不在の誕生日会を開催しました。ケーキ屋さんに「お子さまですか？」と聞かれ、「はい、28歳です」と答えました。
  - author: komugi_mama
    age: 650h
    category: married
    event: small_things
    likes: 16
    body: 夜泣きで起きるたび、台所に麦茶が一杯置いてある。夫は朝まで起きない人だと思っていた。氷が、いつも溶けていない。
  - author: kinako_mochi
    age: 700h
    category: mutual
    event: small_things
    likes: 8
    body: 彼の天気アプリの一番上は、彼の街じゃなくて私の街。毎朝「傘持ってね」と連絡をくれて、自分はよく濡れている。
  - author: tsukimi_udon
    age: 760h
    category: other
    likes: 6
    body: 恋バナって、解決してほしいわけじゃなくて「えー！」って言ってほしいだけなんですよね。ここはみんな「えー！」が上手で助かります。
  - author: aoi_sora
    age: 830h
    category: one_sided
    likes: 7
    body: ゼミの発表で声が震えたとき、ひとりだけずっとうなずいてくれる人がいた。あとで聞いたら、眠かっただけらしい。もう遅い。好きになってしまった。
  - author: hoji_latte
    age: 900h
    category: seeking
    likes: 5
    body: ひとりでも十分楽しい。それでも、スーパーで大根が一本まるごと安い日には、誰かと暮らしたいなと思う。
  - author: shiori_to
    age: 935h
    category: secret
    likes: 7
    body: 会社の飲み会で「同居人さんと仲いいよね」と言われるたびに、心の中で「はい、世界一」と答えている。
  - author: komugi_mama
    age: 965h
    category: married
    background: dusk
    likes: 10
    body: プロポーズの言葉は忘れたのに、そのとき夫の靴下が左右ちがったことは一生覚えている。
  - author: kinako_mochi
    age: 1020h
    category: mutual
    likes: 6
    body: 夜行バスが出るとき、彼はいつも見えなくなるまで手を振る。カーテンが閉まっていて私の席がわからないので、毎回バス全体に振っている。
  - author: penlight_mio
    age: 1050h
    category: oshi
    likes: 5
    body: はじめまして。職場では無趣味で通していますが、有給の日付とツアー日程が完全に一致していることに、そろそろ気づかれそうです。
