import {addBottles, addPrivateFragrance} from '../server/vaultClient.js';

async function seedReports(members) {
  const {
    sample_dupe_hunter: dupeHunter,
    sample_fresh: citrusLover,
    sample_gourmand: gourmand,
    sample_staff: moderator,
    sample_vintage: vintageFan,
  } = members;

  const salePost = await citrusLover.createPost(
    'Clearing my shelf: three summer bottles, 90% full, $40 each plus postage.',
  );
  for (const reporter of [gourmand, vintageFan]) {
    await reporter.post('/reports', {postId: salePost.id, reason: 'selling'});
  }
  await dupeHunter.post('/reports', {postId: salePost.id, reason: 'spam'});
  await vintageFan.post('/reports', {
    userId: dupeHunter.id,
    reason: 'counterfeit',
  });

  const swapPost = await gourmand.createPost(
    'Who wants to swap a vanilla decant for something with pistachio?',
  );
  await moderator.put(`/moderation/posts/${swapPost.id}/hidden`, {
    reason: 'selling',
  });
}

async function seedSuggestion(member) {
  const {id} = await addPrivateFragrance(member, {
    name: 'Chypre du Grenier',
    house: 'Sample Parfums',
    concentration: 'EDT',
    retailPricePerMl: 1.4,
    accords: ['mossy', 'citrus', 'earthy', 'woody'],
    isSuggested: true,
  });
  await addBottles(member, [{fragranceId: id, sizeMl: 50}]);
}

/** @param members API clients by handle. */
export async function seedModeration(members) {
  await seedReports(members);
  await seedSuggestion(members.sample_vintage);
}
