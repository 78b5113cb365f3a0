const MEGABYTE = 1024 * 1024;

export const MAX_PHOTOS = 4;
export const MAX_VIDEO_SECONDS = 60;
export const MAX_PHOTO_BYTES = 25 * MEGABYTE;
export const MAX_VIDEO_BYTES = 200 * MEGABYTE;
export const MAX_PHOTO_PIXELS = 52_000_000;
export const MAX_UPLOAD_RETRIES = 3;

export function describeSizeLimit(maxBytes) {
  return `That file is too large. The limit is ${maxBytes / MEGABYTE} MB.`;
}

export function validateVideoDuration(durationS) {
  const wholeSeconds = Math.round(durationS);
  return wholeSeconds > MAX_VIDEO_SECONDS
    ? `Videos can be up to ${MAX_VIDEO_SECONDS} seconds long. This one is ${wholeSeconds} seconds.`
    : null;
}

export function validateMediaSelection(media) {
  const hasVideo = media.some(item => item.kind === 'video');
  return media.length > (hasVideo ? 1 : MAX_PHOTOS)
    ? `A post can have up to ${MAX_PHOTOS} photos or one video.`
    : null;
}
