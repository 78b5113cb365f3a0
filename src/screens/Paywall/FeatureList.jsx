import {StyleSheet, View} from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import {spacing} from '../../theme';
import {PRO_FEATURES} from './features';

export default function FeatureList({highlightedId}) {
  return (
    <View style={styles.list}>
      <Text role="heading" variant="eyebrow" color="textSecondary">
        Everything in Pro
      </Text>
      {PRO_FEATURES.map(({id, icon, label}) => (
        <View key={id} style={styles.row}>
          <Icon name={icon} size={20} color="primary" />
          <Text
            variant={id === highlightedId ? 'bodyBold' : 'body'}
            style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.md},
  label: {flex: 1},
});
