import {DIMENSIONS} from '@spritzfolk/rules/dimensions';
import {memo, useId} from 'react';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';

import {bottleColors, dimensionColors} from '../../theme';
import {getBottleShape, pickForHouse} from './bottleShapes';

const JUICE_SCALE = 0.87;
export const BACKDROP_OPACITY = 0.1;

/** The colours of the two strongest dimensions. A private fragrance may have none. */
export function getJuiceColors(dims) {
  const [first = bottleColors.unknownJuice, second = first] = (dims ?? [])
    .map((value, index) => ({value, color: dimensionColors[DIMENSIONS[index]]}))
    .filter(({value}) => value > 0)
    .sort((a, b) => b.value - a.value)
    .map(({color}) => color);
  return [first, second];
}

/** A fragrance's drawn bottle, with the juice standing at `fillPct`. */
function BottleArt({
  fragrance,
  fillPct = 100,
  size = '100%',
  hasBackdrop = false,
}) {
  const gradientId = useId();
  const {glass, collar, cap, centerY} = getBottleShape(fragrance);
  const [baseColor, topColor] = getJuiceColors(fragrance.dims);
  const surfaceOffset = 1 - fillPct / 100;
  const juiceTransform = `translate(50 ${centerY}) scale(${JUICE_SCALE}) translate(-50 ${-centerY})`;

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={surfaceOffset} stopColor={topColor} stopOpacity={0} />
          <Stop offset={surfaceOffset} stopColor={topColor} stopOpacity={0.6} />
          <Stop offset={1} stopColor={baseColor} />
        </LinearGradient>
      </Defs>
      {hasBackdrop && (
        <Rect
          width={100}
          height={100}
          fill={baseColor}
          opacity={BACKDROP_OPACITY}
        />
      )}
      <Path
        d={glass}
        fill={bottleColors.glass}
        stroke={bottleColors.outline}
        strokeWidth={0.8}
      />
      <Path d={glass} fill={`url(#${gradientId})`} transform={juiceTransform} />
      <Path d={collar} fill={bottleColors.collar} />
      <Path d={cap} fill={pickForHouse(fragrance.house, bottleColors.caps)} />
      <Rect
        x={40}
        y={centerY - 5}
        width={20}
        height={13}
        rx={1}
        fill={bottleColors.glass}
        opacity={0.92}
      />
      <Path
        d={`M44 ${centerY}h12m-9 3.5h6`}
        stroke={bottleColors.outline}
        strokeWidth={0.9}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export default memo(BottleArt);
