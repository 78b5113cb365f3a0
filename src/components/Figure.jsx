import {View} from 'react-native';

import Text from './Text';

/** A number over its caption. Other props go to the number's `Text`. */
export default function Figure({label, value, style, ...textProps}) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={style}>
      <Text variant="figure" {...textProps}>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}
