import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {formatCount, formatQuantity} from '../../format';
import {useShareLink} from '../../hooks/useShareLink';
import {useToggle} from '../../hooks/useToggle';
import {maxFontScales, MIN_TOUCH_SIZE, spacing} from '../../theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';
import {usePostOverlay} from './PostOverlayContext';

const ICON_SIZE = 22;

function CountButton({icon, label, count, color = 'textSecondary', onPress}) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.countButton}>
      <Icon name={icon} size={ICON_SIZE} color={color} />
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={maxFontScales.bar}>
        {count > 0 ? formatCount(count) : ''}
      </Text>
    </Touchable>
  );
}

function LikeButton({postId}) {
  const {isOn, count, toggle} = useToggle('like', postId);
  return (
    <CountButton
      icon={isOn ? 'heart' : 'heart-outline'}
      label={`${isOn ? 'Unlike' : 'Like'}, ${formatQuantity(count, 'like')}`}
      count={count}
      color={isOn ? 'danger' : 'textSecondary'}
      onPress={toggle}
    />
  );
}

function RepostButton({postId}) {
  const {isOn, count} = useToggle('repost', postId);
  const openOverlay = usePostOverlay();
  return (
    <CountButton
      icon="repeat-variant"
      label={`${isOn ? 'Reposted' : 'Repost'}, ${formatQuantity(count, 'repost')}`}
      count={count}
      color={isOn ? 'primary' : 'textSecondary'}
      onPress={() => openOverlay('repost', {postId})}
    />
  );
}

function BookmarkButton({postId}) {
  const {isOn, toggle} = useToggle('bookmark', postId);
  return (
    <IconButton
      icon={isOn ? 'bookmark' : 'bookmark-outline'}
      label={isOn ? 'Remove bookmark' : 'Bookmark'}
      size={ICON_SIZE}
      color={isOn ? 'primary' : 'textSecondary'}
      onPress={toggle}
    />
  );
}

export default function PostActions({post, author}) {
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const {id, replyCount} = post;
  return (
    <View style={styles.actions}>
      <View style={styles.counts}>
        <LikeButton postId={id} />
        <CountButton
          icon="comment-outline"
          label={`Reply, ${formatQuantity(replyCount, 'reply', 'replies')}`}
          count={replyCount}
          onPress={() => navigation.navigate('Composer', {replyToId: id})}
        />
        <RepostButton postId={id} />
      </View>
      <BookmarkButton postId={id} />
      <IconButton
        icon="share-variant-outline"
        label="Share"
        size={ICON_SIZE}
        color="textSecondary"
        onPress={() =>
          shareLink('post', id, `${author.displayName} on Spritzfolk`)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', marginTop: -6, marginRight: -10},
  counts: {flex: 1, flexDirection: 'row'},
  countButton: {
    minWidth: 66,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
