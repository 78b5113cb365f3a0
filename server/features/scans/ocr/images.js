// An image is `{pixels, width, height}`, with interleaved RGB bytes.
import {isDeepStrictEqual} from 'node:util';

import sharp from 'sharp';

import {createBox, locatePoint} from './boxes.js';

export const CHANNEL_COUNT = 3;

function openImage({pixels, width, height}) {
  return sharp(pixels, {raw: {width, height, channels: CHANNEL_COUNT}});
}

export async function renderImage(pipeline) {
  const {data, info} = await pipeline.raw().toBuffer({resolveWithObject: true});
  return {pixels: data, width: info.width, height: info.height};
}

export function resizeImage(image, width, height) {
  return renderImage(openImage(image).resize(width, height, {fit: 'fill'}));
}

export function stretchContrast(image) {
  return renderImage(openImage(image).normalise());
}

function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

function interpolate(from, to, weight) {
  return from + (to - from) * weight;
}

/** Writes the bilinear sample of `image` at `x`, `y` to `output` at `offset`. */
function copyPixel({pixels, width, height}, x, y, output, offset) {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const columnStep = left < width - 1 ? CHANNEL_COUNT : 0;
  const rowStep = top < height - 1 ? width * CHANNEL_COUNT : 0;
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const upper = (top * width + left) * CHANNEL_COUNT + channel;
    const lower = upper + rowStep;
    output[offset + channel] = interpolate(
      interpolate(pixels[upper], pixels[upper + columnStep], x - left),
      interpolate(pixels[lower], pixels[lower + columnStep], x - left),
      y - top,
    );
  }
}

/** Copies a tilted or curved `box` out of `image` as a level, straight image. */
export function extractBox(image, box) {
  if (isDeepStrictEqual(box, createBox(image))) {
    return image;
  }
  const width = Math.ceil(box.width);
  const height = Math.ceil(box.height);
  const pixels = new Uint8ClampedArray(width * height * CHANNEL_COUNT);
  const topEdge = Array.from({length: width}, (_, column) =>
    locatePoint(box, column - (width - 1) / 2, -(height - 1) / 2),
  );
  const stepX = -Math.sin(box.angle);
  const stepY = Math.cos(box.angle);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const x = clamp(topEdge[column].x + row * stepX, 0, image.width - 1);
      const y = clamp(topEdge[column].y + row * stepY, 0, image.height - 1);
      copyPixel(image, x, y, pixels, (row * width + column) * CHANNEL_COUNT);
    }
  }
  return {pixels, width, height};
}
