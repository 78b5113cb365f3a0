import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import IconButton from './IconButton';
import Text, {BarFontScale} from './Text';

/** `children` replace the title. Without `onBack` there is no back button. */
export default function ScreenHeader({
  title,
  actions,
  onBack,
  isModal,
  children,
}) {
  return (
    <BarFontScale>
      <View style={styles.header}>
        {onBack && (
          <IconButton
            icon={isModal ? 'close' : 'arrow-left'}
            label={isModal ? 'Close' : 'Back'}
            onPress={() => onBack()}
          />
        )}
        <View style={[styles.content, !onBack && styles.contentWithoutBack]}>
          {children}
          {Boolean(title) && (
            <Text
              role="heading"
              variant={onBack ? 'heading' : 'title'}
              numberOfLines={1}>
              {title}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </BarFontScale>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  content: {flex: 1, paddingHorizontal: spacing.xs},
  contentWithoutBack: {paddingLeft: 10},
});
