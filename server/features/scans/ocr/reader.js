import {computeArea, isNearlySameBox, locatePoint, turnBox} from './boxes.js';
import {detectTextBoxes} from './detection.js';
import {extractBox, stretchContrast} from './images.js';
import {recognizeLine} from './recognition.js';

// Bounds the time that a page of small print takes.
const MAX_BOXES_PER_VIEW = 24;
const MIN_VERTICAL_ASPECT_RATIO = 1.5;
const MIN_CONFIDENCE = 0.3;
const CLEAR_CONFIDENCE = 0.92;

/** A tall box holds one large letter, or text that runs up or down. */
function listReadingDirections(box) {
  const isVertical = box.height > box.width * MIN_VERTICAL_ASPECT_RATIO;
  return isVertical ? [box, turnBox(box, -1), turnBox(box, 1)] : [box];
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
  const boxes = (await detectTextBoxes(viewImage, view.inputSide))
    .filter(box => !isReadClearly(locateBox(box, view.box), knownLines))
    .sort((a, b) => computeArea(b) - computeArea(a))
    .slice(0, MAX_BOXES_PER_VIEW)
    .flatMap(listReadingDirections);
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
