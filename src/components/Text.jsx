import {createContext, useContext} from 'react';
import {Text as NativeText} from 'react-native';

import {colors, maxFontScales, textStyles} from '../theme';

const MaxFontScaleContext = createContext(null);

/** Limits the font scale of each `Text` in a bar, which would otherwise fill the screen. */
export function BarFontScale({children}) {
  return (
    <MaxFontScaleContext value={maxFontScales.bar}>
      {children}
    </MaxFontScaleContext>
  );
}

function getMaxFontScale(variant) {
  const isLarge = textStyles[variant].fontSize > textStyles.body.fontSize;
  return isLarge ? maxFontScales.heading : maxFontScales.body;
}

/**
 * @param variant A key of `textStyles`.
 * @param color A key of `colors`.
 */
export default function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}) {
  const maxFontScale =
    useContext(MaxFontScaleContext) ?? getMaxFontScale(variant);
  return (
    <NativeText
      style={[
        textStyles[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      maxFontSizeMultiplier={maxFontScale}
      {...props}
    />
  );
}
