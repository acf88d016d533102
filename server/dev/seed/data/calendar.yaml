# Fictional development data. An entry falls `day` days from today, moved back by `years_ago`.
entries:
  - owner: koyoi_demo
    title: Our anniversary
    tag: anniversary
    day: 5
    years_ago: 2
    repeats_yearly: true
    has_reminder: true
    note: The night he ran two blocks in the rain to return an umbrella that turned out not to be mine.
  - { owner: koyoi_demo, title: Moved in together, tag: anniversary, day: 47, years_ago: 1, repeats_yearly: true }
  - { owner: koyoi_demo, title: His birthday, tag: anniversary, day: 96, repeats_yearly: true, note: He keeps looking at the green kettle. }
  - owner: koyoi_demo
    title: Ramen and a late film
    tag: date
    day: 0
    time: "19:30"
    photo: city
    note: Meet at the east exit. My turn to choose, so no submarines.
  - { owner: koyoi_demo, title: Pick up the photo album, tag: plan, day: 0, time: "12:15", note: Hide it behind the winter blankets. }
  - { owner: koyoi_demo, title: Write the card, tag: plan, day: 3, has_reminder: true }
  - { owner: koyoi_demo, title: Anniversary dinner, tag: date, day: 5, time: "19:00", note: The table by the window is booked. }
  - { owner: koyoi_demo, title: Concert tickets go on sale, tag: plan, day: 9, time: "10:00", has_reminder: true }
  - { owner: koyoi_demo, title: Lunch with his parents, tag: other, day: 13, time: "12:30", note: Bring the lemon cake. }
  - owner: koyoi_demo
    title: Sunset at the pier
    tag: date
    day: -3
    time: "16:30"
    photo: sea
    note: A gull took his chips and he said "fair enough".
  - { owner: koyoi_demo, title: He said "our kitchen", tag: other, day: -7, note: I don't think he noticed. I did. }
  - { owner: koyoi_demo, title: Planetarium, tag: date, day: -16, time: "15:00", note: He was asleep by Jupiter. }
  - { owner: koyoi_premium, title: The first cinnamon roll, tag: anniversary, day: 12, years_ago: 1, repeats_yearly: true }
