import {computeArea, locatePoint, turnBox} from './boxes.js';
import {detectTextBoxes} from './detection.js';
import {extractBox, stretchContrast} from './images.js';
import {recognizeLine} from './recognition.js';

// Bounds the time that a page of small print takes.
const MAX_BOXES_PER_VIEW = 24;
const MIN_VERTICAL_ASPECT_RATIO = 1.5;
const MIN_CONFIDENCE = 0.3;

/** A tall box holds one large letter, or text that runs up or down. */
function listReadingDirections(box) {
  const isVertical = box.height > box.width * MIN_VERTICAL_ASPECT_RATIO;
  return isVertical ? [box, turnBox(box, -1), turnBox(box, 1)] : [box];
}

/** Converts the box of `line` from the coordinates of `viewBox` to those of `image`. */
function locateLine(line, viewBox, image) {
  const {centerX, centerY, angle} = line.box;
  const {x, y} = locatePoint(
    viewBox,
    centerX - viewBox.width / 2,
    centerY - viewBox.height / 2,
  );
  return {
    ...line,
    box: {...line.box, centerX: x, centerY: y, angle: angle + viewBox.angle},
    centerDistance: Math.min(Math.abs((2 * x) / image.width - 1), 1),
  };
}

export async function readBoxes(image, boxes) {
  const lines = [];
  for (const box of boxes) {
    lines.push(await recognizeLine(image, box));
  }
  return lines;
}

/**
 * Resolves to the lines of text in `view`. The `centerDistance` of a line runs
 * from 0 in the center of `image` to 1 at its left or right edge.
 */
export async function readView(image, view) {
  const extract = extractBox(image, view.box);
  const viewImage = view.stretchesContrast
    ? await stretchContrast(extract)
    : extract;
  const boxes = (await detectTextBoxes(viewImage, view.inputSide))
    .sort((a, b) => computeArea(b) - computeArea(a))
    .slice(0, MAX_BOXES_PER_VIEW)
    .flatMap(listReadingDirections);
  return (await readBoxes(viewImage, boxes))
    .filter(line => line.confidence >= MIN_CONFIDENCE)
    .map(line => locateLine(line, view.box, image));
}
