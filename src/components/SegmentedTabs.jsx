import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {colors, maxFontScales, MIN_TOUCH_SIZE, spacing} from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/** @param tabs `[{key, label}]` */
export default function SegmentedTabs({tabs, selectedKey, onSelect}) {
  // A scaled label can be wider than an equal share of the row.
  const hasEqualWidths = useWindowDimensions().fontScale <= 1;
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
            style={[
              styles.tab,
              hasEqualWidths && styles.equalWidth,
              isSelected && styles.selected,
            ]}>
            <Text
              variant={isSelected ? 'bodyBold' : 'body'}
              color={isSelected ? 'primary' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={maxFontScales.bar}>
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
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.divider,
  },
  equalWidth: {flexBasis: 0},
  selected: {borderBottomColor: colors.primary},
});
