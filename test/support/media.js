import sharp from 'sharp';

import {createStillVideo} from '../../dev/samples/video.js';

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
