import {MAX_PHOTO_PIXELS} from '@spritzfolk/rules/media';
import sharp from 'sharp';

import {ApiError, TooLargeError} from '../../core/errors.js';

// A streaming decoder buffers hundreds of rows. A phone's panorama still fits.
const MAX_SIDE_PIXELS = 16_384;
// Enough for a progressive JPEG of 26 megapixels with subsampled chroma.
const MAX_FRAME_BUFFER_BYTES = 80_000_000;
const JPEG_COEFFICIENT_BYTES = 2;
const RGBA_PIXEL_BYTES = 4;

// Each photo is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);

/** Bytes per pixel for an encoding that may be decoded whole. 0 if it streams. */
function getFrameBufferPixelBytes(metadata) {
  const {format, isProgressive, channels, depth, chromaSubsampling} = metadata;
  if (format === 'gif' || format === 'webp') {
    return RGBA_PIXEL_BYTES;
  }
  if (!isProgressive) {
    return 0;
  }
  if (format === 'jpeg') {
    const samplesPerPixel = chromaSubsampling === '4:2:0' ? 1.5 : channels;
    return samplesPerPixel * JPEG_COEFFICIENT_BYTES;
  }
  return channels * (depth === 'ushort' ? 2 : 1);
}

function assertDecodable(metadata) {
  const {width, height} = metadata;
  if (
    width * height > MAX_PHOTO_PIXELS ||
    Math.max(width, height) > MAX_SIDE_PIXELS
  ) {
    throw new TooLargeError(
      `That photo is too large. The limit is ${MAX_PHOTO_PIXELS / 1e6} megapixels, and ${MAX_SIDE_PIXELS.toLocaleString('en')} pixels a side.`,
    );
  }
  const maxPixels = MAX_FRAME_BUFFER_BYTES / getFrameBufferPixelBytes(metadata);
  if (width * height > maxPixels) {
    throw new TooLargeError(
      `A photo saved this way can have up to ${Math.floor(maxPixels / 1e6)} megapixels. Make it smaller, or save it as a standard JPEG.`,
    );
  }
}

/**
 * Checks the header of `input`, and passes `render` a sharp pipeline that is
 * upright, opaque and no larger than `size`.
 * @returns The result of `render`, or null if `input` cannot be decoded.
 */
export async function renderPhoto(input, size, render) {
  try {
    const photo = sharp(input, {limitInputPixels: false, failOn: 'truncated'});
    assertDecodable(await photo.metadata());
    return await render(
      photo
        .autoOrient()
        .resize({...size, withoutEnlargement: true})
        .flatten({background: 'white'}),
    );
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    return null;
  }
}
