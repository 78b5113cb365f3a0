import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../theme';
import Icon from './Icon';
import Text from './Text';

/** `children` are the buttons that say what to do next. */
export default function EmptyState({icon, title, message, children}) {
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={30} color="primary" />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: 40,
  },
  iconCircle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
  buttons: {minWidth: 200, gap: spacing.sm, marginTop: spacing.md},
});
