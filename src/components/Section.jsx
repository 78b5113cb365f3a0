import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import Button from './Button';
import Text from './Text';

/**
 * A titled part of a page.
 * @param hasGutter Insets the header, on a page whose content runs edge to edge.
 */
export default function Section({
  title,
  subtitle,
  actionLabel = 'See all',
  onAction,
  hasGutter = false,
  style,
  children,
}) {
  return (
    <View style={[styles.section, style]}>
      <View style={[styles.header, hasGutter && styles.gutter]}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="detail" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {onAction && (
          <Button
            label={actionLabel}
            aria-label={`${actionLabel}: ${title}`}
            variant="text"
            isCompact
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center'},
  gutter: {paddingHorizontal: spacing.gutter},
  titles: {flex: 1, gap: 2},
  action: {marginRight: -spacing.md},
});
