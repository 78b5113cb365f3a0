// A view is the part of a photo that one pass reads:
// `{box, inputSide, stretchesContrast?}`.
import {
  createBox,
  enclosePoints,
  listCorners,
  locatePoint,
  padBox,
  turnBox,
} from './boxes.js';

const CENTER_SHARE = 0.6;
const MIN_LEGIBLE_CONFIDENCE = 0.6;
const MIN_LEGIBLE_LENGTH = 3;
const TEXT_PADDING_IN_LINES = 2.5;
const STRIP_WIDTH_SCALE = 1.55;
const MAX_STRIP_ASPECT_RATIO = 4;
// In thirds of a strip's height. Nearer strips would hold the line itself.
const STRIP_DISTANCES = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11];

export function framePhoto(image) {
  return {box: createBox(image), inputSide: 736};
}

/** At this size the detector finds lettering that is very large or blurred. */
export function frameThumbnail(image) {
  return {box: createBox(image), inputSide: 352, stretchesContrast: true};
}

export function frameUpsideDown(image) {
  return {box: turnBox(createBox(image), 2), inputSide: 640};
}

export function frameCenter(image) {
  const box = {
    ...createBox(image),
    width: image.width * CENTER_SHARE,
    height: image.height * CENTER_SHARE,
  };
  return {box, inputSide: 736, stretchesContrast: true};
}

function computeMedian(values) {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];
}

/** Zooms in on the legible `lines` and levels them. Null if there are none. */
export function frameText(image, lines) {
  const boxes = lines
    .filter(
      line =>
        line.confidence >= MIN_LEGIBLE_CONFIDENCE &&
        line.text.length >= MIN_LEGIBLE_LENGTH,
    )
    .map(line => line.box);
  if (boxes.length === 0) {
    return null;
  }
  const angle = computeMedian(boxes.map(box => box.angle));
  const textBox = enclosePoints(
    {...createBox(image), angle},
    boxes.flatMap(listCorners),
  );
  const padding = Math.min(
    TEXT_PADDING_IN_LINES * computeMedian(boxes.map(box => box.height)),
    Math.min(image.width, image.height) / 4,
  );
  return {box: padBox(textBox, padding), inputSide: 640};
}

/**
 * Overlapping boxes above and below `box`, from the top down. They catch the
 * lettering that the detector misses: short, scattered or on a pattern.
 */
export function listStrips(image, box, heightScale) {
  const height = box.height * heightScale;
  const width = Math.min(
    box.width * STRIP_WIDTH_SCALE,
    height * MAX_STRIP_ASPECT_RATIO,
  );
  const offsets = [
    ...STRIP_DISTANCES.map(distance => -distance).reverse(),
    ...STRIP_DISTANCES,
  ];
  return offsets
    .map(offset => locatePoint(box, 0, (offset * height) / 3))
    .filter(({x, y}) => x > 0 && x < image.width && y > 0 && y < image.height)
    .map(({x, y}) => ({...box, centerX: x, centerY: y, width, height, sag: 0}));
}
