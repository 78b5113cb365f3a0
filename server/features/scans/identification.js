import {findLabelSize} from './matching/labelSize.js';
import {matchLabel} from './matching/matcher.js';
import {decodePhoto} from './ocr/photos.js';
import {readBoxes, readView} from './ocr/reader.js';
import {
  frameCenter,
  framePhoto,
  frameText,
  frameThumbnail,
  frameUpsideDown,
  listStrips,
} from './ocr/views.js';

// Multiples of the height of the house's name.
const STRIP_HEIGHT_SCALES = [1.55, 2.3];

const isNameUnclear = result => !result.isNameClear;

/** Each pass runs only if the result of those before it calls for it. */
const PASSES = [
  {frameView: framePhoto, isNeeded: () => true},
  // The word that marks a flanker is often too small for the first pass.
  {
    frameView: frameText,
    isNeeded: result => isNameUnclear(result) || result.hasFlankers,
  },
  {frameView: frameThumbnail, isNeeded: isNameUnclear},
  {frameView: frameCenter, isNeeded: isNameUnclear},
  {
    frameView: frameUpsideDown,
    isNeeded: result => isNameUnclear(result) && !result.houseLine,
  },
];

async function matchWithStrips(image, index, lines, houseLine) {
  const stripSeries = [];
  let result;
  for (const heightScale of STRIP_HEIGHT_SCALES) {
    const boxes = listStrips(image, houseLine.box, heightScale);
    stripSeries.push(await readBoxes(image, boxes));
    result = matchLabel(index, lines, stripSeries);
    if (result.isNameRead) {
      break;
    }
  }
  return result;
}

/** @param index The result of `buildLabelIndex`. */
export async function identifyLabel(photo, index) {
  const image = await decodePhoto(photo);
  const lines = [];
  let result = null;

  for (const {frameView, isNeeded} of PASSES) {
    const view = isNeeded(result) && frameView(image, lines);
    if (view) {
      lines.push(...(await readView(image, view, lines)));
      result = matchLabel(index, lines);
    }
  }
  if (isNameUnclear(result) && result.houseLine) {
    result = await matchWithStrips(image, index, lines, result.houseLine);
  }

  const {candidateIds, isNameRead} = result;
  return {candidateIds, isNameRead, sizeMl: findLabelSize(lines)};
}
