import {Text as NativeText} from 'react-native';

import {colors, textStyles} from '../theme';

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
  return (
    <NativeText
      style={[
        textStyles[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      maxFontSizeMultiplier={2}
      {...props}
    />
  );
}
