import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/**
 * Shown to a free member where a Pro feature would be.
 * @param feature The Paywall's `feature` parameter.
 */
export default function ProTeaser({feature, title, message, style}) {
  const navigation = useNavigation();
  return (
    <View style={[styles.card, style]}>
      <View style={styles.eyebrow}>
        <Icon name="lock-outline" size={14} color="primary" />
        <Text variant="eyebrow" color="primary">
          Spritzfolk Pro
        </Text>
      </View>
      <Text variant="bodyBold">{title}</Text>
      <Text variant="detail" color="textSecondary">
        {message}
      </Text>
      <Button
        label="Unlock with Pro"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('Paywall', {feature})}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.gutter,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  eyebrow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  button: {marginTop: spacing.sm},
});
