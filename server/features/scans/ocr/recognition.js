import {convertToSymbol, createStep, decodeSteps} from './decoding.js';
import {extractBox, resizeImage} from './images.js';
import {CHARACTERS, runRecognitionModel} from './models.js';

const INPUT_HEIGHT = 48;

// The model also knows Chinese, which it sees in ornaments and logos.
const LATIN_CLASSES = CHARACTERS.map((character, classIndex) => ({
  character,
  classIndex,
  symbol: convertToSymbol(character),
})).filter(({character}) =>
  /^[\p{Script=Latin}\d .,&'%°/-]?$/u.test(character),
);

/** The model's input is never narrower than it is high. */
export function computeAspectRatio(box) {
  return Math.max(box.width / box.height, 1);
}

/** Resolves to a line: `{text, confidence, steps, box}`. */
export async function recognizeLine(image, box) {
  const {data, dims} = await runRecognitionModel(
    await resizeImage(
      extractBox(image, box),
      Math.round(computeAspectRatio(box) * INPUT_HEIGHT),
      INPUT_HEIGHT,
    ),
  );
  const [, stepCount, classCount] = dims;
  const steps = Array.from({length: stepCount}, (_, stepIndex) =>
    createStep(
      LATIN_CLASSES.map(({character, classIndex, symbol}) => ({
        character,
        symbol,
        probability: data[stepIndex * classCount + classIndex],
      })),
    ),
  );
  return {...decodeSteps(steps), box};
}
