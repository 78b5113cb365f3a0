import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';

import {colors} from '../theme';

/** Decorative. `color` is a key of `colors`, or a colour value from Paper. */
export default function Icon({name, size = 24, color = 'text'}) {
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color] ?? color}
      aria-hidden
    />
  );
}
