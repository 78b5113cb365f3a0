import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const CHEVRON = <Icon name="chevron-right" color="textSecondary" />;

/** A menu or settings row. `accessory` replaces the chevron. */
export default function ListRow({
  label,
  description,
  icon,
  isDestructive,
  accessory = CHEVRON,
  onPress,
  style,
}) {
  const color = isDestructive ? 'danger' : 'text';
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.row, style]}>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <Text color={color}>{label}</Text>
        {Boolean(description) && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {accessory}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
});
