import {MAX_PHOTO_PIXELS} from '@spritzfolk/rules/media';
import sharp from 'sharp';

import {ApiError} from '../../../core/errors.js';
import {renderImage} from './images.js';

const MAX_SIZE = {width: 1600, height: 1600, fit: 'inside'};

// Both settings apply to the whole of the label reader's process.
sharp.cache(false);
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
  try {
    return await renderImage(
      sharp(photo, {limitInputPixels: MAX_PHOTO_PIXELS, failOn: 'truncated'})
        .autoOrient()
        .resize({...MAX_SIZE, withoutEnlargement: true})
        .flatten({background: 'white'}),
    );
  } catch (error) {
    if (error.message.includes('pixel limit')) {
      throw new ApiError(
        413,
        'too_large',
        `A scan takes photos of up to ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
      );
    }
    throw new ApiError(
      415,
      'unsupported_media',
      'That file can’t be read. Use a JPEG, PNG or WebP photo.',
    );
  }
}
