import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../theme';
import Icon from './Icon';
import Text from './Text';

export default function Badge({icon, label, style}) {
  return (
    <View style={[styles.badge, style]}>
      <Icon name={icon} size={13} color="primary" />
      <Text variant="caption" color="primary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.xs,
    paddingRight: 6,
    paddingVertical: 1,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  label: {flexShrink: 1},
});
