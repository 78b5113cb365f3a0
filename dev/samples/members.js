export const SAMPLE_MEMBERS = [
  {
    handle: 'sample_collector',
    displayName: 'Sample Collector',
    bio: 'Sample member. 140 bottles and no more shelf.',
    isPro: true,
  },
  {
    handle: 'sample_newcomer',
    displayName: 'Sample Newcomer',
    bio: 'Sample member. Still learning what a chypre is.',
  },
  {
    handle: 'sample_gourmand',
    displayName: 'Sample Gourmand',
    bio: 'Sample member. If it smells edible, I’m in.',
  },
  {
    handle: 'sample_dupe_hunter',
    displayName: 'Sample Dupe Hunter',
    bio: 'Sample member. One wrist original, one wrist clone. #DupeAlert',
  },
  {
    handle: 'sample_vintage',
    displayName: 'Sample Vintage Fan',
    bio: 'Sample member. Oakmoss, aldehydes and old boxes.',
  },
  {
    handle: 'sample_fresh',
    displayName: 'Sample Citrus Lover',
    bio: 'Sample member. Summer all year.',
  },
  {
    handle: 'fragrance_of_the_day',
    displayName: 'Fragrance of the Day',
    bio: 'Sample house account. One bottle worth a sniff, every day.',
    isOfficial: true,
  },
  {
    handle: 'sample_staff',
    displayName: 'Sample Moderator',
    bio: 'Sample member who reviews reports.',
    isModerator: true,
  },
];
