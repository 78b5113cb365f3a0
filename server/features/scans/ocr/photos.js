import sharp from 'sharp';

import {ApiError} from '../../../core/errors.js';
import {renderPhoto} from '../../media/decoding.js';
import {renderImage} from './images.js';

const MAX_SIZE = {width: 1600, height: 1600, fit: 'inside'};

// These apply to the whole of the label reader's process.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
  ],
});

/** Resolves to an upright image, or rejects with a 4xx error. */
export async function decodePhoto(photo) {
  const image = await renderPhoto(photo, MAX_SIZE, renderImage);
  if (!image) {
    throw new ApiError(
      415,
      'unsupported_media',
      'That file can’t be read. Use a JPEG, PNG or WebP photo.',
    );
  }
  return image;
}
