import {computeArea, isNearlySameBox, locatePoint, turnBox} from './boxes.js';
import {detectTextBoxes} from './detection.js';
import {extractBox, stretchContrast} from './images.js';
import {computeAspectRatio, recognizeLine} from './recognition.js';

// A longer line is running text, such as a list of ingredients.
const MAX_ASPECT_RATIO = 24;
// Reading a box takes time in proportion to its aspect ratio.
const ASPECT_RATIO_BUDGET = 120;
const MIN_VERTICAL_ASPECT_RATIO = 1.5;
const MIN_CONFIDENCE = 0.3;
const CLEAR_CONFIDENCE = 0.92;

/** A tall box holds one large letter, or text that runs up or down. */
function listReadingDirections(box) {
  const isVertical = box.height > box.width * MIN_VERTICAL_ASPECT_RATIO;
  return isVertical ? [box, turnBox(box, -1), turnBox(box, 1)] : [box];
}

function selectLargestBoxes(boxes) {
  let remainingBudget = ASPECT_RATIO_BUDGET;
  return boxes
    .filter(box => computeAspectRatio(box) <= MAX_ASPECT_RATIO)
    .sort((a, b) => computeArea(b) - computeArea(a))
    .filter(box => {
      remainingBudget -= computeAspectRatio(box);
      return remainingBudget >= 0;
    });
}

/** Converts `box` from the coordinates of `viewBox` to those of the photo. */
function locateBox(box, viewBox) {
  const {x, y} = locatePoint(
    viewBox,
    box.centerX - viewBox.width / 2,
    box.centerY - viewBox.height / 2,
  );
  return {...box, centerX: x, centerY: y, angle: box.angle + viewBox.angle};
}

function isReadClearly(box, lines) {
  return lines.some(
    line =>
      line.confidence >= CLEAR_CONFIDENCE && isNearlySameBox(line.box, box),
  );
}

export async function readBoxes(image, boxes) {
  const lines = [];
  for (const box of boxes) {
    lines.push(await recognizeLine(image, box));
  }
  return lines;
}

/**
 * Resolves to the lines in `view` that are not yet clear in `knownLines`. A
 * line's `centerDistance` is 0 in the center of `image` and 1 at either side.
 */
export async function readView(image, view, knownLines) {
  const extract = extractBox(image, view.box);
  const viewImage = view.stretchesContrast
    ? await stretchContrast(extract)
    : extract;
  const detectedBoxes = await detectTextBoxes(viewImage, view.inputSide);
  const boxes = selectLargestBoxes(
    detectedBoxes
      .filter(box => !isReadClearly(locateBox(box, view.box), knownLines))
      .flatMap(listReadingDirections),
  );
  return (await readBoxes(viewImage, boxes))
    .filter(line => line.confidence >= MIN_CONFIDENCE)
    .map(line => {
      const box = locateBox(line.box, view.box);
      const centerOffset = (2 * box.centerX) / image.width - 1;
      return {
        ...line,
        box,
        centerDistance: Math.min(Math.abs(centerOffset), 1),
      };
    });
}
