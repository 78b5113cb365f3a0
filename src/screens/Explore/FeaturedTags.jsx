import {useNavigation} from '@react-navigation/native';
import {FEATURED_TAGS, formatTag} from '@spritzfolk/rules/tags';
import {StyleSheet, View} from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {useIsStackedLayout} from '../../hooks/useIsStackedLayout';
import {colors, radii, spacing} from '../../theme';

const ICONS = {
  sotd: 'white-balance-sunny',
  blindbuy: 'gift-outline',
  dupealert: 'set-center',
  shelfie: 'bookshelf',
};

export default function FeaturedTags() {
  const navigation = useNavigation();
  const isStacked = useIsStackedLayout();
  return (
    <View style={styles.grid}>
      {FEATURED_TAGS.map(({tag, description}) => (
        <Touchable
          key={tag}
          onPress={() => navigation.push('Tag', {tag})}
          style={[styles.tile, isStacked && styles.fullWidth]}>
          <Icon name={ICONS[tag]} color="primary" />
          <Text variant="bodyBold">{formatTag(tag)}</Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  fullWidth: {flexBasis: '100%'},
});
