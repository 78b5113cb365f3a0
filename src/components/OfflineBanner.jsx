import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectIsOnline} from '../store/connection/slice';
import {colors, maxFontScales, spacing} from '../theme';
import Icon from './Icon';
import Text from './Text';

export default function OfflineBanner() {
  const isOnline = useSelector(selectIsOnline);
  if (isOnline) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color="textInverse" />
      <Text
        variant="label"
        color="textInverse"
        maxFontSizeMultiplier={maxFontScales.bar}>
        Offline
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    backgroundColor: colors.text,
  },
});
