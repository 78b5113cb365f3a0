import {StyleSheet, View} from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import {colors, radii, spacing} from '../../theme';

export default function KnownAlternativeBadge() {
  return (
    <View style={styles.badge}>
      <Icon name="check" size={14} color="primary" />
      <Text variant="caption" color="primary" style={styles.label}>
        Known alternative
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    marginTop: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  label: {flexShrink: 1},
});
