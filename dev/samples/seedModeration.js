/** @param members API clients by handle. */
export async function seedModeration(members) {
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
