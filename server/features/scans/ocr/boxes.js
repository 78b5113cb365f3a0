// A box is `{centerX, centerY, width, height, angle, sag}`. Its width runs along
// `angle`, in radians clockwise from the x axis. Text on a round bottle curves,
// so both ends of a box lie `sag` pixels below its center, on a parabola.
const DEGREE = Math.PI / 180;
const MIN_CURVED_ASPECT_RATIO = 2.5;
const MAX_CURVED_HEIGHT_RATIO = 0.85;

function computeSagOffset({width, sag}, along) {
  return sag * ((2 * along) / width) ** 2;
}

/** Converts an offset from the center of `box` to image coordinates. */
export function locatePoint(box, along, across) {
  const curvedAcross = across + computeSagOffset(box, along);
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  return {
    x: box.centerX + along * cos - curvedAcross * sin,
    y: box.centerY + along * sin + curvedAcross * cos,
  };
}

export function listCorners(box) {
  return [-0.5, 0.5].flatMap(along =>
    [-0.5, 0.5].map(across =>
      locatePoint(box, along * box.width, across * box.height),
    ),
  );
}

/** Moves and resizes `box` to enclose `points`, keeping its angle and sag. */
export function enclosePoints(box, points) {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const point of points) {
    const x = point.x - box.centerX;
    const y = point.y - box.centerY;
    const along = x * cos + y * sin;
    const across = y * cos - x * sin - computeSagOffset(box, along);
    left = Math.min(left, along);
    right = Math.max(right, along);
    top = Math.min(top, across);
    bottom = Math.max(bottom, across);
  }
  const center = locatePoint(
    {...box, sag: 0},
    (left + right) / 2,
    (top + bottom) / 2,
  );
  return {
    ...box,
    centerX: center.x,
    centerY: center.y,
    width: right - left + 1,
    height: bottom - top + 1,
  };
}

/** The box that covers a whole image of this size. */
export function createBox({width, height}) {
  const [centerX, centerY] = [(width - 1) / 2, (height - 1) / 2];
  return {centerX, centerY, width, height, angle: 0, sag: 0};
}

export function computeArea(box) {
  return box.width * box.height;
}

export function isNearlySameBox(a, b) {
  const tolerance = a.height / 2;
  return (
    Math.hypot(a.centerX - b.centerX, a.centerY - b.centerY) < tolerance &&
    Math.abs(a.width - b.width) < tolerance &&
    Math.abs(a.angle - b.angle) < 10 * DEGREE
  );
}

function findTightestBox(boxes, points) {
  return boxes
    .map(box => enclosePoints(box, points))
    .reduce((best, box) => (computeArea(box) < computeArea(best) ? box : best));
}

function listIntegers(min, max) {
  return Array.from({length: max - min + 1}, (_, index) => min + index);
}

/** The smallest box around `points`, tilted by at most 45 degrees. */
export function fitBox(points) {
  const unitBox = createBox({width: 1, height: 1});
  const straight = findTightestBox(
    listIntegers(-45, 44).map(degrees => ({
      ...unitBox,
      angle: degrees * DEGREE,
    })),
    points,
  );
  if (straight.width < straight.height * MIN_CURVED_ASPECT_RATIO) {
    return straight;
  }
  const curved = findTightestBox(
    listIntegers(-9, 9).map(tenths => ({
      ...straight,
      sag: (straight.height * tenths) / 10,
    })),
    points,
  );
  return curved.height < straight.height * MAX_CURVED_HEIGHT_RATIO
    ? curved
    : straight;
}

export function padBox(box, padding) {
  return {
    ...box,
    width: box.width + 2 * padding,
    height: box.height + 2 * padding,
  };
}

/** The same area, with its reading direction turned clockwise. */
export function turnBox(box, quarterTurns) {
  const angle = box.angle + quarterTurns * 90 * DEGREE;
  return quarterTurns % 2 === 0
    ? {...box, angle, sag: quarterTurns === 0 ? box.sag : -box.sag}
    : {...box, angle, width: box.height, height: box.width};
}
