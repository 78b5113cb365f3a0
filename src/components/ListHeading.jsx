import {StyleSheet} from 'react-native';

import {spacing} from '../theme';
import Text from './Text';

/** A small heading over rows that run edge to edge. */
export default function ListHeading({title}) {
  return (
    <Text
      role="heading"
      variant="eyebrow"
      color="textSecondary"
      style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.xs,
  },
});
