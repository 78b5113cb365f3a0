import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../theme';
import Icon from '../Icon';
import Text from '../Text';

export default function UnavailablePost({style}) {
  return (
    <View style={[styles.stub, style]}>
      <Icon name="eye-off-outline" size={18} color="textSecondary" />
      <Text variant="detail" color="textSecondary">
        Post unavailable
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stub: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.divider,
  },
});
