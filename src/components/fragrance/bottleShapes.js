// Paths are in a 100 × 100 box. `centerY` is the middle of the glass.
const BOTTLE_SHAPES = [
  {
    glass: 'M29 32h42l5 5v48l-5 5H29l-5-5V37z',
    collar: 'M44 25h12v7H44z',
    cap: 'M39 12h22l3 3v7l-3 3H39l-3-3v-7z',
    centerY: 61,
  },
  {
    glass: 'M44 30h12q13 0 13 12v44q0 4-4 4H35q-4 0-4-4V42q0-12 13-12z',
    collar: 'M43 26h14v4H43z',
    cap: 'M42 9h16q2 0 2 2v15H40V11q0-2 2-2z',
    centerY: 60,
  },
  {
    glass: 'M39 90a29 29 0 1 1 22 0z',
    collar: 'M44 28h12v7H44z',
    cap: 'M45 28a9.5 9.5 0 1 1 10 0z',
    centerY: 62,
  },
  {
    glass: 'M34 27h32q2 0 2 2v59q0 2-2 2H34q-2 0-2-2V29q0-2 2-2z',
    collar: 'M45 23h10v4H45z',
    cap: 'M37 8h26v4l-4 3v8H41v-8l-4-3z',
    centerY: 58.5,
  },
  {
    glass: 'M42 31h16q20 2 19 12l-8 43q-1 4-5 4H36q-4 0-5-4l-8-43q-1-10 19-12z',
    collar: 'M43 26h14v5H43z',
    cap: 'M38 14q12-7 24 0l-4 12H42z',
    centerY: 60,
  },
  {
    glass: 'M41 43h18q17 0 17 15v26q0 6-6 6H30q-6 0-6-6V58q0-15 17-15z',
    collar: 'M42 39h16v4H42z',
    cap: 'M36 39v-6a14 14 0 0 1 28 0v6z',
    centerY: 66.5,
  },
  {
    glass:
      'M45 32h10c3 14 19 23 19 39 0 12-8 19-15 19H41c-7 0-15-7-15-19 0-16 16-25 19-39z',
    collar: 'M45 22h10v10H45z',
    cap: 'M50 6l8 9-5 7h-6l-5-7z',
    centerY: 65,
  },
];

const SHAPES_BY_KIND = {
  candle: {
    glass: 'M26 38h48v46q0 6-6 6H32q-6 0-6-6z',
    collar: 'M50 14c7 8 8 19 0 19s-7-11 0-19z',
    cap: 'M49.3 29h1.4v14h-1.4z',
    centerY: 64,
  },
  home: {
    glass: 'M42 52h16q14 0 14 12v21q0 5-5 5H33q-5 0-5-5V64q0-12 14-12z',
    collar: 'M43 45h14v7H43z',
    cap: 'M46 45L31 11l1.5-.6L48 45zM48.5 45L44 7h1.6L50 45zM50.5 45L56 7h1.6L52 45zM52.5 45L69 12l1.5.7L54.5 45z',
    centerY: 71,
  },
};

/** The same house always gets the same option, in any list of `options`. */
export function pickForHouse(house, options) {
  const checksum = [...house].reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % 100_003,
    0,
  );
  return options[checksum % options.length];
}

export function getBottleShape({kind, house}) {
  return SHAPES_BY_KIND[kind] ?? pickForHouse(house, BOTTLE_SHAPES);
}
