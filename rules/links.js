export const APP_LINK_PREFIX = 'spritzfolk://';

/** Path patterns shared by the app's navigator and the server's share pages. */
export const LINK_PATHS = {
  post: 'posts/:postId',
  member: 'members/:handle',
  tag: 'tags/:tag',
  fragrance: 'fragrances/:fragranceId',
  bottle: 'bottles/:bottleId',
};

export function buildLinkPath(linkType, value) {
  return LINK_PATHS[linkType].replace(/:\w+/, encodeURIComponent(value));
}

export function buildAppLink(linkType, value) {
  return APP_LINK_PREFIX + buildLinkPath(linkType, value);
}
