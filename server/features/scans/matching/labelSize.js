import {parseSize} from '@spritzfolk/rules/bottleInput';

const MIN_CONFIDENCE = 0.7;
const MAX_LABEL_SIZE_ML = 1000;
const OUNCE_ROUNDING_TOLERANCE = 0.15;
// The model confuses 0 with O, 5 with S, and the l of "ml" with 1 and I.
const METRIC_SIZE =
  /(?<![\d.,a-df-z])((?:[1-9]|s(?=[0o]))[\do]{0,3}(?:[.,]\d)?) ?m[l1i](?![a-df-z])/i;
// A whole number above 1 is usually a decimal whose first digit was missed.
const OUNCE_SIZE = /(?<![\d.,])(\d[.,]\d\d?|1) ?(?:f[l1i]\.? ?)?[o0]z/i;

function findSizes(texts, pattern, unit) {
  return texts
    .map(text => text.match(pattern)?.[1])
    .filter(Boolean)
    .map(amount => amount.replace(/o/gi, '0').replace(/s/i, '5'))
    .map(amount => parseSize(`${amount} ${unit}`).value)
    .filter(sizeMl => sizeMl <= MAX_LABEL_SIZE_ML);
}

/** The size in ml that most readings in `lines` agree on, or null. */
export function findLabelSize(lines) {
  const texts = lines
    .filter(line => line.confidence >= MIN_CONFIDENCE)
    .map(line => line.text);
  const sizes = [
    ...findSizes(texts, METRIC_SIZE, 'ml'),
    ...findSizes(texts, OUNCE_SIZE, 'oz'),
  ];
  const hasMajority = size =>
    sizes.filter(
      other => Math.abs(other / size - 1) <= OUNCE_ROUNDING_TOLERANCE,
    ).length >
    sizes.length / 2;
  return sizes.find(hasMajority) ?? null;
}
