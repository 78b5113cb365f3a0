import {stat, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {MAX_PHOTO_BYTES} from '@spritzfolk/rules/media';
import pLimit from 'p-limit';

import {FileTooLargeError} from '../../core/uploads.js';
import {renderPhoto} from './decoding.js';
import {UnsupportedMediaError} from './errors.js';
import {PHOTO_FILE_NAMES} from './urls.js';

const FULL_SIZE = {width: 2048, height: 2048, fit: 'inside'};
const FEED_SIZE = {width: 1080, height: 1080, fit: 'inside'};
const THUMBNAIL_SIZE = {width: 256, height: 256, fit: 'cover'};

// Concurrent decoders would add up their memory, and fill the thread pool that
// also serves files and hashes sign-in codes.
const enqueueDecoding = pLimit(1);

/** sharp writes no EXIF, GPS or XMP data unless asked to. */
async function renderJpeg(input, size) {
  const jpeg = await enqueueDecoding(renderPhoto, input, size, photo =>
    photo.jpeg({quality: 82}).toBuffer({resolveWithObject: true}),
  );
  if (!jpeg) {
    throw new UnsupportedMediaError();
  }
  return jpeg;
}

export async function convertPhoto(sourcePath, outputDirectory) {
  if ((await stat(sourcePath)).size > MAX_PHOTO_BYTES) {
    throw new FileTooLargeError(MAX_PHOTO_BYTES);
  }
  const full = await renderJpeg(sourcePath, FULL_SIZE);
  const feed = await renderJpeg(full.data, FEED_SIZE);
  const thumbnail = await renderJpeg(feed.data, THUMBNAIL_SIZE);
  for (const [variant, {data}] of Object.entries({full, feed, thumbnail})) {
    const filePath = path.join(outputDirectory, PHOTO_FILE_NAMES[variant]);
    await writeFile(filePath, data, {flush: true});
  }
  return {
    kind: 'photo',
    fileName: PHOTO_FILE_NAMES.full,
    width: full.info.width,
    height: full.info.height,
    durationS: null,
  };
}
