import {StyleSheet, View} from 'react-native';

import {formatDuration} from '../../format';
import {colors, radii, spacing} from '../../theme';
import Icon from '../Icon';
import Text from '../Text';

export default function VideoBadge({durationS}) {
  return (
    <View style={styles.badge}>
      <Icon name="play" color="textInverse" />
      {durationS > 0 && (
        <Text variant="label" color="textInverse">
          {formatDuration(durationS)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
