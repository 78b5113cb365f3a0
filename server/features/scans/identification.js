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

const isNameUnclear = result => !result.isNameClear;

/** After the whole photo, each runs only if the result so far calls for it. */
const FURTHER_PASSES = [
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

export async function identifyLabel(photo, index) {
  const image = await decodePhoto(photo);
  const lines = await readView(image, framePhoto(image));
  let result = matchLabel(index, lines);

  for (const {frameView, isNeeded} of FURTHER_PASSES) {
    const view = isNeeded(result) && frameView(image, lines);
    if (view) {
      lines.push(...(await readView(image, view)));
      result = matchLabel(index, lines);
    }
  }
  if (isNameUnclear(result) && result.houseLine) {
    const strips = await readBoxes(image, listStrips(result.houseLine.box));
    result = matchLabel(index, lines, strips);
  }

  const {candidateIds, isNameRead} = result;
  return {candidateIds, isNameRead, sizeMl: findLabelSize(lines)};
}
