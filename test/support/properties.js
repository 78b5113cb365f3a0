import fc from 'fast-check';

const SEED = Number(process.env.TEST_SEED ?? 4711);

/** Checks a fast-check property with a fixed seed, so that a failure repeats. */
export function assertProperty(property, parameters) {
  return fc.assert(property, {seed: SEED, ...parameters});
}

export function generateSamples(arbitrary, count) {
  return fc.sample(arbitrary, {seed: SEED, numRuns: count});
}
