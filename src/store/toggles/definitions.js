/** For each toggle: its entity, the fields it changes and the cache tag it invalidates. */
export const TOGGLES = {
  like: {entityType: 'posts', flagField: 'isLiked', countField: 'likeCount'},
  repost: {
    entityType: 'posts',
    flagField: 'isReposted',
    countField: 'repostCount',
    cacheTag: 'Reposts',
  },
  bookmark: {
    entityType: 'posts',
    flagField: 'isBookmarked',
    cacheTag: 'Bookmarks',
  },
  follow: {
    entityType: 'members',
    flagField: 'isFollowing',
    countField: 'followerCount',
    cacheTag: 'Follows',
  },
};

/** The entity's count as it stands once the viewer's toggle is `isOn`. */
export function computeToggleCount(entity, name, isOn) {
  const {flagField, countField} = TOGGLES[name];
  return (
    countField &&
    entity[countField] + Number(isOn) - Number(Boolean(entity[flagField]))
  );
}
