export const RANKING_WINDOW_HOURS = 72;
export const AGE_OFFSET_HOURS = 2;
export const AGE_EXPONENT = 1.5;
export const VAULT_BOOST = 1.3;

/** The For you score. The server's SQL ranking is tested against this. */
export function scorePost(post, {ageHours, sharesVaultFragrance}) {
  const engagement =
    post.likeCount + 2 * post.replyCount + 2 * post.repostCount + 1;
  const boost = sharesVaultFragrance ? VAULT_BOOST : 1;
  return (boost * engagement) / (ageHours + AGE_OFFSET_HOURS) ** AGE_EXPONENT;
}
