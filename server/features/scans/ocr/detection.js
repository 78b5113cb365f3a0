import {computeArea, fitBox, padBox} from './boxes.js';
import {resizeImage} from './images.js';
import {runDetectionModel} from './models.js';

const MODEL_STRIDE = 32;
const MIN_PIXEL_PROBABILITY = 0.2;
const MIN_REGION_PROBABILITY = 0.4;
const MIN_REGION_PIXELS = 20;
const EXPANSION_RATIO = 1.7;

/** Flood fill from `startIndex`. Clears the region's pixels in `mask`. */
function extractRegion(mask, width, startIndex) {
  const indexes = [];
  function visitPixel(index) {
    if (mask[index]) {
      mask[index] = 0;
      indexes.push(index);
    }
  }
  visitPixel(startIndex);
  for (const index of indexes) {
    const column = index % width;
    visitPixel(index - width);
    visitPixel(index + width);
    if (column > 0) {
      visitPixel(index - 1);
    }
    if (column < width - 1) {
      visitPixel(index + 1);
    }
  }
  return indexes;
}

/** The connected regions of text, each a list of pixel indexes. */
function findTextRegions(probabilities, width) {
  const mask = probabilities.map(value =>
    Number(value > MIN_PIXEL_PROBABILITY),
  );
  const regions = [];
  for (let index = 0; index < mask.length; index++) {
    if (mask[index]) {
      regions.push(extractRegion(mask, width, index));
    }
  }
  return regions.filter(region => {
    const total = region.reduce((sum, index) => sum + probabilities[index], 0);
    return (
      region.length >= MIN_REGION_PIXELS &&
      total / region.length >= MIN_REGION_PROBABILITY
    );
  });
}

/** The model marks only the core of a line, shrunk by area over perimeter. */
function expandCore(box) {
  const perimeter = 2 * (box.width + box.height);
  return padBox(box, (EXPANSION_RATIO * computeArea(box)) / perimeter);
}

function roundToStride(length) {
  return Math.max(1, Math.round(length / MODEL_STRIDE)) * MODEL_STRIDE;
}

/**
 * Finds a box around each line of text, in the coordinates of `image`.
 * @param inputSide The length in pixels of the longer side that the model sees.
 */
export async function detectTextBoxes(image, inputSide) {
  const scale = inputSide / Math.max(image.width, image.height);
  const width = roundToStride(image.width * scale);
  const height = roundToStride(image.height * scale);
  const output = await runDetectionModel(
    await resizeImage(image, width, height),
  );
  const isOnOutline = index =>
    ![-width, width].every(
      step => output.data[index + step] > MIN_PIXEL_PROBABILITY,
    );
  const convertToPoint = index => ({
    x: (((index % width) + 0.5) * image.width) / width - 0.5,
    y: ((Math.floor(index / width) + 0.5) * image.height) / height - 0.5,
  });
  return findTextRegions(output.data, width).map(region => {
    const outline = region.filter(isOnOutline).map(convertToPoint);
    return expandCore(fitBox(outline));
  });
}
