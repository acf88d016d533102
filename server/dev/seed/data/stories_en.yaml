# Fictional development data. Every story and comment is invented.
# A comment is `handle: text`. `likes` is the number of members who like the story.
stories:
  - author: paper_crane
    age: 12m
    category: one_sided
    background: starlight
    likes: 14
    body: He remembered my coffee order from three months ago. I have thought about nothing else all day.
    comments:
      - koyoi_premium: Nobody remembers an oat flat white with half a sugar by accident.
      - auntie_bea: My husband could not remember our postcode, but he knew how I took my tea. Make of that what you will.
      - paper_crane: Bea, I am going to make far too much of that.
      - koyoi_demo: Ask what his order is. Then turn up with it.
  - author: maple_and_co
    age: 34m
    category: married
    likes: 17
    body: Eleven years in, two kids asleep, and he still warms my side of the bed first. Nobody tells you it's the small things that keep getting bigger.
    comments:
      - juniper_j: Reading this aloud to my fiancée as a list of requirements.
      - maple_and_co: In fairness he then puts his cold feet on me. It's a loan.
  - author: clementine
    age: 1h10m
    category: mutual
    pictures: [sea]
    likes: 16
    body: We watch the same sun go down eight hours apart and send each other the picture. This is number 400. Next month we take one together.
    comments:
      - koyoi_demo: Please print all of them and make a book.
      - clementine: He doesn't know it yet but it's already at the printer.
  - author: koyoi_demo
    age: 2h5m
    category: advice
    likes: 9
    body: |-
      Our second anniversary is in five days and we agreed on no presents. I have just found a wrapped box behind the rice cooker.

      Do I buy something and pretend I broke the rule first, or keep my word and enjoy the moral high ground?
    comments:
      - maple_and_co: '"No presents" has never once meant no presents. Go now, the shops are open.'
      - auntie_bea: Write him a letter. It keeps the rule, and it will outlast whatever is in the box.
      - koyoi_demo: A letter is perfect. I may also have ordered a small photo album.
      - second_draft: Please consider that it might be a part for the rice cooker.
  - author: late_train
    age: 2h50m
    category: secret
    is_anonymous: true
    background: dusk
    event: confessions
    likes: 13
    body: I told everyone I joined the choir for my breathing. I cannot sing. I joined for the second tenor from the left.
    comments:
      - front_row_fern: How long have you been miming?
      - late_train: Since September. I have been offered a solo.
      - maple_and_co: This is the best thing I have read all week.
  - author: juniper_j
    age: 3h40m
    category: same_sex
    background: aurora
    likes: 19
    body: My dad has called her "your friend" for six years. Today he asked what his other daughter wants for her birthday.
    comments:
      - late_train: I am on a bus. You can't do this to me on a bus.
      - auntie_bea: Some of us take the long way round, dear. I am so glad he got there.
      - juniper_j: She wants a drill. He has never been happier.
  - author: second_draft
    age: 5h
    category: seeking
    likes: 12
    body: |-
      First date number fourteen. He brought a list of questions on an index card, apologised for the index card, and then asked me things nobody has asked in twenty years.

      Number six was "What were you good at when you were nine?" I talked about tide pools for half an hour. There will be a second date.
    comments:
      - koyoi_demo: I need the rest of the card.
      - second_draft: We only got to seven. He says the rest will keep.
  - author: front_row_fern
    age: 6h30m
    category: oshi
    pictures: [fireworks, stars]
    likes: 11
    body: Last night of the tour. He forgot the words to the song that got me through my worst year, and twelve thousand of us sang it back to him. It felt like returning a favour.
    comments:
      - koyoi_premium: I don't even know who he is and I have goosebumps.
  - author: koyoi_premium
    age: 8h
    category: mutual
    background: city_lights
    likes: 15
    body: My shift ends when his ovens go on. Every morning there is one ugly cinnamon roll that he "can't sell". He is very good at his job. He is making them ugly on purpose.
    comments:
      - paper_crane: Sabotaging his own pastry for love.
  - author: auntie_bea
    age: 10h
    category: married
    likes: 20
    body: |-
      Frank has been gone three years. Yesterday the kitchen clock stopped, and when I took it off the wall there was a strip of masking tape on the back, in his capitals.

      "AA BATTERY. SECOND DRAWER. DON'T STAND ON THE WOBBLY CHAIR, BEA."

      I was standing on the wobbly chair.
    comments:
      - maple_and_co: Oh, Bea.
      - koyoi_demo: He knew you so well. Have you checked the other appliances?
      - auntie_bea: I have decided not to look. I would like to find them one at a time.
      - clementine: Going to go and ring someone now.
  - author: hot_takes_rex
    age: 11h
    category: other
    body: Half the stories on here are pathetic. If he hasn't asked you out by now it's because you're boring, and somebody should tell you.
    reports: { paper_crane: harassment, maple_and_co: harassment, juniper_j: other }
  - author: paper_crane
    age: 14h
    category: one_sided
    event: confessions
    likes: 10
    body: I wrote "would you like to get dinner" on a slip of paper and put it in a book I was returning to his desk. He was on his break. It has been reshelved. Somewhere in Medieval History, I am asking out the general public.
    comments:
      - late_train: In 2041 someone is going to have a wonderful surprise.
      - second_draft: You are going to have to borrow it again.
      - paper_crane: It's on hold for someone else.
      - hot_takes_rex: He saw it and hid. Take the hint and stop embarrassing yourself.
    last_comment_reports: { paper_crane: harassment, late_train: harassment }
  - author: late_train
    age: 17h
    category: same_sex
    background: ocean
    likes: 16
    body: Thirty-one years old and I held a man's hand in daylight for the first time. Nothing happened. A woman asked us the way to the post office.
    comments:
      - juniper_j: The first time nothing happens is the best day.
  - author: second_draft
    age: 20h
    category: advice
    is_anonymous: true
    likes: 8
    body: My best friend is getting married in spring and has asked me to give a speech. I introduced them, on purpose, two weeks before I worked out how I felt. I am never going to say anything. How do I write something honest that doesn't give me away?
    comments:
      - auntie_bea: "Say everything you love about your friend, and end each sentence with \"and now someone else has noticed\". It will be the best speech of the day."
      - second_draft: I had to put the phone down for a minute. Thank you.
      - clementine: And book something kind for yourself the morning after.
  - author: koyoi_demo
    age: 26h
    category: mutual
    background: blush
    likes: 13
    body: He talks in his sleep. Last night he said, very firmly, "No, give her the good one."
    comments:
      - koyoi_premium: Looking after you in dimensions you can't even see.
      - juniper_j: The good WHAT
      - koyoi_demo: He has no idea. I think about it hourly.
  - author: koyoi_moderator
    age: 95h
    category: other
    event: confessions
    likes: 7
    allows_comments: false
    body: Midnight confessions is open. Tell us what you said, or nearly said. If the story could give you away, turn on "Post without my name", and leave out real names, schools and workplaces.
  - author: maple_and_co
    age: 31h
    category: married
    likes: 14
    body: Our six-year-old asked how we met. My husband said "I saw your mum and forgot how doors work." I had always assumed that door was stiff.
    comments:
      - auntie_bea: And he kept that to himself for eleven years. Marvellous.
  - author: clementine
    age: 36h
    category: advice
    likes: 6
    body: For anyone who has closed a long distance, what surprised you? We have had 61 days in the same room across three years, all of them holidays. I am a little scared that he has never seen me on an ordinary Tuesday.
    comments:
      - juniper_j: You'll feel guilty the first time you want an evening alone. Take the evening. It means you believe there will be more.
      - maple_and_co: Tuesdays are the good part. Agree on the dishwasher early.
      - clementine: Writing both of these on my hand.
  - author: front_row_fern
    age: 42h
    category: oshi
    background: mint
    likes: 9
    body: He said in an interview that he likes people who drink enough water. I have never been so hydrated or so unknown to him.
  - author: koyoi_premium
    age: 47h
    category: secret
    is_anonymous: true
    likes: 12
    body: We got married on a Wednesday in March with two strangers as witnesses. Both families are still arguing about the guest list for a wedding next year. Whenever it gets loud, he taps his ring finger on the table, and I have to leave the room.
    comments:
      - second_draft: Will you ever tell them?
      - koyoi_premium: At our fortieth, or possibly our forty-first.
  - author: juniper_j
    age: 53h
    category: same_sex
    pictures: [hills, sea, moon]
    likes: 15
    body: We visited three wedding venues this weekend. She liked the one with the view, I liked the one by the water, and we are booking the one that had a cat.
  - author: second_draft
    age: 59h
    category: seeking
    background: dusk
    likes: 10
    body: Looking for someone to say "shall we go?" to at parties, at about half past nine.
    comments:
      - late_train: The most romantic sentence in the language.
  - author: paper_crane
    age: 66h
    category: one_sided
    background: love_letter
    event: confessions
    likes: 12
    body: Things I have said to him this term. "Thanks." "Just these." "You too", when he told me the book was overdue.
  - author: koyoi_demo
    age: 74h
    category: mutual
    pictures: [sea]
    likes: 11
    body: A gull stole his entire dinner on the pier and he watched it go and said "fair enough, he wanted it more." I think I'm going to marry this man.
    comments:
      - auntie_bea: How a person loses his chips tells you everything.
  - author: auntie_bea
    age: 82h
    category: advice
    likes: 18
    body: |-
      Several of you have asked how you know. I can only tell you how I knew.

      With the others, I rehearsed on the way there. With Frank, I saved things up on the way there. A funny sign, a dog in a coat. I arrived with my pockets full.

      Notice who you collect things for.
    comments:
      - paper_crane: What if I am rehearsing AND collecting?
      - auntie_bea: Then you are twenty-four, dear. It passes.
  - author: lucky_coins_88
    age: 88h
    category: seeking
    body: Lonely? Successful singles are waiting, and I can triple your savings in a week. Ask for my private investment group.
    reports: { second_draft: spam, hoji_latte: spam, clementine: spam }
    action: ban
  - author: late_train
    age: 100h
    category: advice
    likes: 7
    body: He has left a toothbrush, a phone charger and a sourdough starter at my flat. We have not discussed what we are. At what point does the starter make it official?
    comments:
      - koyoi_premium: I date a baker. You are engaged.
      - maple_and_co: That's a dependant. You have a dependant together.
  - author: clementine
    age: 110h
    category: secret
    is_anonymous: true
    likes: 5
    body: I have been learning his grandmother's language for a year without telling anyone. She thinks I can't understand when she tells him I'm too thin and he should hurry up and ask me.
    reports: { hot_takes_rex: personal_info }
  - author: maple_and_co
    age: 122h
    category: married
    likes: 13
    body: We had the worst row in years on Sunday, about nothing, about a lunchbox. Went to bed not speaking. In the morning he had scraped the ice off my windscreen, but only the driver's side. Still angry, still wanted me to get there safely.
    comments:
      - second_draft: Half a windscreen is a whole love story.
  - author: front_row_fern
    age: 135h
    category: oshi
    likes: 10
    body: People ask if it's sad to love someone who doesn't know I exist. Because of him I got a passport, learned to read a second alphabet and met the three women who would help me move a sofa at midnight. I'd say it's going well.
    reports: { hot_takes_rex: spam }
    action: dismiss
  - author: koyoi_premium
    age: 150h
    category: mutual
    background: starlight
    likes: 14
    body: '"Good night," I say. "Good morning," he says. We are both right, and it''s my favourite minute of the day.'
  - author: second_draft
    age: 170h
    category: other
    likes: 11
    body: Ran into my ex-husband at the garden centre. We talked about compost for ten minutes and I felt nothing but mild interest in the compost. If you are in the first year, I promise this day is coming.
    comments:
      - hoji_latte: Saving this for later. Thank you.
  - author: koyoi_demo
    age: 190h
    category: secret
    is_anonymous: true
    background: ocean
    likes: 8
    body: I can open jars. I have always been able to open jars. He just looks so pleased.
    comments:
      - maple_and_co: Take it to the grave.
      - koyoi_demo: I loosen the really tight ones first.
  - author: hot_takes_rex
    age: 200h
    category: advice
    body: Pretty sure I've worked out who one of the regulars here is. Should I tell everyone where she works?
    reports: { auntie_bea: personal_info, late_train: harassment }
    action: hide
  - author: juniper_j
    age: 215h
    category: same_sex
    likes: 17
    body: I carried the ring for two months waiting for the perfect moment. Then she held up two boxes of cereal and said "we'll get the big one, we're not going anywhere," and I was on one knee before I knew it. A member of staff had to ask us to move for a trolley.
  - author: paper_crane
    age: 236h
    category: one_sided
    likes: 6
    body: Does anyone else get a crush and immediately become a worse walker? I have been doing it for over twenty years. I pass his desk and have to think about each leg.
  - author: late_train
    age: 275h
    category: mutual
    event: first_dates
    likes: 12
    body: For our first date we each waited forty minutes at a different branch of the same café. He ran to mine while I ran to his. On the third try I said "stay exactly where you are", and he has been very good about that ever since.
  - author: second_draft
    age: 310h
    category: seeking
    event: first_dates
    likes: 9
    body: Date number nine spent the starter explaining my own job to me. He got some of it right. I had the tiramisu to take away and ate it in the bath with someone whose company I really enjoy.
  - author: clementine
    age: 370h
    category: mutual
    pictures: [city, moon, fireworks, hills]
    likes: 13
    body: Nine days together, four photos. We kept forgetting, because for once there was nobody far away to send them to.
  - author: koyoi_demo
    age: 420h
    category: mutual
    event: first_dates
    likes: 15
    body: He ran two blocks in the rain to give me back my umbrella. It wasn't my umbrella. We went to return it together, found the café shut, and walked around under a stranger's umbrella for three hours. We still have it. We feel terrible.
    comments:
      - clementine: Somewhere a very wet person is the reason you're happy.
  - author: front_row_fern
    age: 470h
    category: advice
    likes: 5
    body: Third date on Friday and he is picking me up from my flat. Do I put the life-size cardboard cut-out in the wardrobe, or is it better that they meet early?
    comments:
      - late_train: Whatever you do, don't let him find it in the wardrobe.
  - author: koyoi_premium
    age: 490h
    category: advice
    likes: 6
    body: Couples on opposite schedules, what keeps you feeling like a couple? We have a notebook on the kitchen table, and so far it is mostly drawings of bread.
    comments:
      - clementine: Watch the same episode separately and leave your reactions with timestamps.
  - author: auntie_bea
    age: 530h
    category: seeking
    likes: 16
    body: A gentleman at the swimming baths has asked whether I might like to see a film. I said I would think about it. I have thought about it, and I have bought a cardigan.
  - author: koyoi_premium
    age: 590h
    category: other
    background: mint
    likes: 8
    body: Twelve years on the wards and nobody has ever asked me to fetch their phone so they could check on work. They ask if their person is here yet.
  - author: maple_and_co
    age: 670h
    category: married
    event: small_things
    likes: 15
    body: He has told me for a decade that he prefers the heel of the loaf. Last week his mother mentioned that he has hated it since he was four.
  - author: auntie_bea
    age: 720h
    category: married
    background: blush
    event: small_things
    likes: 17
    body: Forty-one years, and he never once finished the crossword. He always left me three easy ones.
  - author: juniper_j
    age: 790h
    category: same_sex
    event: small_things
    likes: 10
    body: She reads faster than I do, so when we share a book in bed she waits at the bottom of each page and pretends to be thinking about it.
  - author: paper_crane
    age: 860h
    category: other
    likes: 4
    body: New here. All my friends know each other, and they all know him, so I have had nowhere to put this. Hello. There is a librarian.
  - author: clementine
    age: 920h
    category: mutual
    background: ocean
    likes: 9
    body: He sets his alarm for 3 a.m. so that he can say good luck before my exams, then claims he was up anyway.
  - author: front_row_fern
    age: 950h
    category: oshi
    likes: 7
    body: My mum asked when I'm going to bring home someone real. Then she borrowed one album for the car. She now has a favourite, and opinions about his hair.
  - author: late_train
    age: 980h
    category: one_sided
    likes: 8
    body: I know the exact sound of his bike lock. This is not a skill I can put on anything.
  # The longest story that the API accepts, for checking layouts.
  - author: longest_handle_20chr
    age: 1000h
    category: married
    background: dusk
    likes: 6
    body: |-
      People ask how we met and my husband says "on a train", which is like saying that the ocean is damp. So here is the whole thing.

      It was the last service north on the night of the great storm, and somewhere past midnight it sighed and stopped in a field. The lights went down to a sort of amber. The guard announced that there was a tree on the line, and then, an hour later, with real sorrow, that there was a second tree. I was carrying my sister's wedding cake on my knees, all three tiers, because I had told her that couriers could not be trusted.

      The man opposite had been reading the same page since the suburbs. At two in the morning he asked whether I would like him to hold the cake for a bit so that I could feel my legs. I said no. At three I said yes. He held it as if it were a sleeping baby, and he did not put it down when his own arm went numb, and he did not once ask if he could have some, although the buffet had closed and I could hear his stomach from across the table.

      We talked about everything. His father's allotment. My fear of geese. Whether it is worse to be early or late (he is wrong about this, and has gone on being wrong for nineteen years). At five the sky turned grey, and we saw that the field was full of sheep, all facing the train, and we laughed until the top tier slid.

      We pulled in at ten past nine. The wedding was at eleven. He carried the cake to the taxi, and then, since it seemed unwise to transfer it, he got into the taxi. He carried it into the hall. My mother took him for the baker and told him off. He apologised, repaired the icing with a butter knife, and was given a seat at table six, where he is visible in eleven photographs, wearing yesterday's shirt.

      He had been on his way to a job interview. I did not find this out for a decade. When I asked why he never said, he looked honestly puzzled and told me that he had been holding the cake.

      He is asleep beside me now with that very same book on his chest, still open at the same page.
    comments:
      - maple_and_co: Worth every word.
      - longest_handle_20chr: Thank you! This is the abridged version. I left out the business with the swan, the second taxi and most of what my mother said.
