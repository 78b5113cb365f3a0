import {MovOutputFormat} from 'mediabunny';
import sharp from 'sharp';

import {createStillVideo, muxKeyFrames} from '../../dev/samples/video.js';

export function createCanvas({width = 400, height = 300, color = 'teal'} = {}) {
  return sharp({create: {width, height, channels: 3, background: color}});
}

export function createPhoto(options) {
  return createCanvas(options).jpeg().toBuffer();
}

export async function createVideo(options) {
  return createStillVideo(
    await createPhoto({width: 320, height: 180}),
    options,
  );
}

/**
 * A portrait QuickTime file laid out as a phone writes it. Its frames are
 * placeholders, which is enough because the server never decodes them.
 */
export async function createPhoneVideo({durationS, location = ''}) {
  const avcConfiguration = Buffer.from(
    '0142001effe1000a6742001e95a8141f900001000468ce3c80',
    'hex',
  );
  return muxKeyFrames({
    format: new MovOutputFormat(),
    codec: 'avc',
    decoderConfig: {
      codec: 'avc1.42001e',
      codedWidth: 320,
      codedHeight: 180,
      description: avcConfiguration,
    },
    keyFrame: Buffer.from('000000026588', 'hex'),
    durationS,
    rotation: 90,
    tags: {raw: {'©xyz': location}},
  });
}
