import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../theme';
import Icon from '../Icon';
import Text from '../Text';

/** A display name, with the Official badge when the member has the flag. */
export default function MemberName({
  member,
  variant = 'bodyBold',
  numberOfLines = 1,
  style,
}) {
  return (
    <View style={[styles.row, style]}>
      <Text variant={variant} numberOfLines={numberOfLines} style={styles.name}>
        {member.displayName}
      </Text>
      {member.isOfficial && (
        <View style={styles.badge}>
          <Icon name="check-decagram" size={13} color="primary" />
          <Text variant="caption" color="primary">
            Official
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 6,
  },
  name: {maxWidth: '100%', flexShrink: 1},
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.xs,
    paddingRight: 6,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
});
