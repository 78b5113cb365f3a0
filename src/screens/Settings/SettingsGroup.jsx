import {StyleSheet, View} from 'react-native';

import Text from '../../components/Text';
import {spacing} from '../../theme';

export default function SettingsGroup({title, children}) {
  return (
    <View>
      <Text
        role="heading"
        variant="eyebrow"
        color="textSecondary"
        style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs},
});
