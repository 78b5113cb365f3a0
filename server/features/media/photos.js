import {stat, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS} from '@spritzfolk/rules/media';
import sharp from 'sharp';

import {ApiError} from '../../core/errors.js';
import {FileTooLargeError} from '../../core/uploads.js';
import {UnsupportedMediaError} from './errors.js';
import {PHOTO_FILE_NAMES} from './urls.js';

const FULL_SIZE = {width: 2048, height: 2048, fit: 'inside'};
const FEED_SIZE = {width: 1080, height: 1080, fit: 'inside'};
const THUMBNAIL_SIZE = {width: 256, height: 256, fit: 'cover'};

// Each upload is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);

/** sharp writes no EXIF, GPS or XMP data unless asked to. */
async function renderJpeg(input, size) {
  try {
    return await sharp(input, {
      limitInputPixels: MAX_PHOTO_PIXELS,
      failOn: 'truncated',
    })
      .autoOrient()
      .resize({...size, withoutEnlargement: true})
      .flatten({background: 'white'})
      .jpeg({quality: 82})
      .toBuffer({resolveWithObject: true});
  } catch (error) {
    if (error.message.includes('pixel limit')) {
      throw new ApiError(
        413,
        'too_large',
        `That photo is too large. The limit is ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
      );
    }
    throw new UnsupportedMediaError();
  }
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
