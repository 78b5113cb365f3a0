import {StyleSheet, View} from 'react-native';

import {colors, MIN_TOUCH_SIZE, spacing} from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/** @param tabs `[{key, label}]` */
export default function SegmentedTabs({tabs, selectedKey, onSelect}) {
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({key, label}) => {
        const isSelected = key === selectedKey;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(key)}
            style={[styles.tab, isSelected && styles.selected]}>
            <Text
              variant={isSelected ? 'bodyBold' : 'body'}
              color={isSelected ? 'primary' : 'textSecondary'}
              align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row'},
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.divider,
  },
  selected: {borderBottomColor: colors.primary},
});
