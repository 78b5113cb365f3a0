/** `photoCount` pictures are drawn for a post. `replies` are `[handle, text]`. */
export const SAMPLE_POSTS = [
  {
    handle: 'fragrance_of_the_day',
    ageHours: 1,
    text: 'Today’s pick: bitter orange over flint and vetiver. Twenty years on, it still smells like nothing else on the counter. #SOTD',
    fragranceIds: ['hermes-terre-dhermes-edt'],
    photoCount: 1,
    likeCount: 7,
    replies: [
      ['sample_vintage', 'The first bottle I ever finished.'],
      [
        'sample_newcomer',
        'Is the EDT or the Parfum the better place to start?',
      ],
    ],
  },
  {
    handle: 'sample_dupe_hunter',
    ageHours: 2,
    text: 'Left wrist Aventus, right wrist Club de Nuit. Rough first ten minutes on the right, then nobody at work could tell. #DupeAlert',
    fragranceIds: ['creed-aventus-edp', 'armaf-club-de-nuit-intense-man-edt'],
    likeCount: 5,
    replies: [
      [
        'sample_collector',
        'Give the bottle a month and that lemon calms down.',
      ],
    ],
    repostedBy: 'sample_fresh',
  },
  {
    handle: 'sample_collector',
    ageHours: 3,
    text: 'Rearranged by season instead of by house. Turns out I own three winters. #Shelfie',
    photoCount: 3,
    likeCount: 6,
    replies: [
      ['sample_gourmand', 'There is no such thing as too much winter.'],
    ],
    repostedBy: 'sample_vintage',
  },
  {
    handle: 'sample_gourmand',
    ageHours: 4,
    text: 'Dates, cinnamon and praline. Two sprays lasted through a whole day and a scarf. #BlindBuy #SOTD',
    fragranceIds: ['lattafa-khamrah-edp'],
    photoCount: 2,
    likeCount: 4,
  },
  {
    handle: 'sample_newcomer',
    ageHours: 5,
    text: 'I can smell this for five minutes and then it’s gone, yet people keep asking what I’m wearing. Is that normal? #NoseBlind',
    fragranceIds: ['maison-francis-kurkdjian-baccarat-rouge-540-edp'],
    likeCount: 3,
    replies: [
      [
        'sample_collector',
        'Very. Spray the back of your neck, away from your nose.',
      ],
      [
        'sample_dupe_hunter',
        'What @sample_collector said. And don’t add more sprays.',
      ],
    ],
  },
  {
    handle: 'sample_fresh',
    ageHours: 7,
    text: 'Fig leaves in January, because I refuse to accept the weather. #SOTD',
    fragranceIds: ['diptyque-philosykos-edt'],
    hasVideo: true,
    likeCount: 3,
  },
  {
    handle: 'sample_vintage',
    ageHours: 10,
    text: 'Peach skin and moss. It took me five tries over three years, and now I get it. #SOTD #Chypre',
    fragranceIds: ['guerlain-mitsouko-edp'],
    photoCount: 1,
    likeCount: 5,
    quotedBy: ['sample_newcomer', 'Keeping my sample, then. I’m on try two.'],
  },
  {
    handle: 'sample_collector',
    ageHours: 14,
    text: 'Interview day, so the safe bet with a little smoke in it. #SOTD #OfficeScent',
    fragranceIds: ['creed-aventus-edp'],
    likeCount: 2,
  },
  {
    handle: 'fragrance_of_the_day',
    ageHours: 25,
    text: 'Today’s pick: bergamot poured over smoky vanilla. A century old and still the amber that others are measured by. #SOTD',
    fragranceIds: ['guerlain-shalimar-edp'],
    photoCount: 1,
    likeCount: 6,
  },
  {
    handle: 'sample_gourmand',
    ageHours: 30,
    text: 'The dessert trolley, all in one place. #Shelfie #Vanilla',
    photoCount: 4,
    likeCount: 4,
  },
];
