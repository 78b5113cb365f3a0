export const PHOTO_FILE_NAMES = {
  full: 'full.jpg',
  feed: 'feed.jpg',
  thumbnail: 'thumbnail.jpg',
};

function buildMediaUrl({publicUrl}, mediaId, fileName, accessKey) {
  const query = accessKey ? `?key=${accessKey}` : '';
  return `${publicUrl}/media/${mediaId}/${fileName}${query}`;
}

export function buildAvatarUrl(settings, avatarId) {
  return (
    avatarId && buildMediaUrl(settings, avatarId, PHOTO_FILE_NAMES.thumbnail)
  );
}

/** @param accessKey The post's `hidden_media_key`, if the post is hidden. */
export function serializeMedia(settings, media, accessKey) {
  const previewId = media.kind === 'photo' ? media.id : media.posterId;
  return {
    id: media.id,
    kind: media.kind,
    url: buildMediaUrl(settings, media.id, media.fileName, accessKey),
    feedUrl: previewId
      ? buildMediaUrl(settings, previewId, PHOTO_FILE_NAMES.feed, accessKey)
      : null,
    width: media.width,
    height: media.height,
    durationS: media.durationS,
    altText: media.altText ?? '',
  };
}
