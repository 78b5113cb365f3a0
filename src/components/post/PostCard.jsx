import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {formatAge} from '../../format';
import {
  selectDisplayedPost,
  selectMember,
  selectPost,
} from '../../store/entities/selectors';
import {colors, spacing} from '../../theme';
import {ChipGroup} from '../Chip';
import FragranceChip from '../fragrance/FragranceChip';
import {useOpenFragrance} from '../fragrance/useOpenFragrance';
import Icon from '../Icon';
import IconButton from '../IconButton';
import MemberIdentity from '../member/MemberIdentity';
import {useOpenMember} from '../member/useOpenMember';
import Notice from '../Notice';
import Text from '../Text';
import MediaGrid from './MediaGrid';
import PostActions from './PostActions';
import {usePostOverlay} from './PostOverlayContext';
import QuotedPost from './QuotedPost';
import RichText from './RichText';

function selectReposter(state, postId) {
  const entry = selectPost(state, postId);
  return entry?.repostOfId ? selectMember(state, entry.authorId) : null;
}

function ContextLine({icon, text}) {
  return (
    <View style={styles.contextLine}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={styles.contextText}>
        {text}
      </Text>
    </View>
  );
}

function PostContent({post}) {
  const openFragrance = useOpenFragrance();
  const navigation = useNavigation();
  return (
    <>
      {post.text !== '' && <RichText text={post.text} />}
      {post.media.length > 0 && <MediaGrid media={post.media} />}
      {post.fragrances.length > 0 && (
        <ChipGroup>
          {post.fragrances.map((fragrance, index) => (
            // An index key lets FlashList reuse the chip for another post.
            <FragranceChip
              key={index}
              fragrance={fragrance}
              onPress={openFragrance}
            />
          ))}
        </ChipGroup>
      )}
      {post.quoteOfId && (
        <QuotedPost
          postId={post.quoteOfId}
          onPress={() => navigation.push('Post', {postId: post.quoteOfId})}
        />
      )}
    </>
  );
}

/**
 * Reads everything from the store by id and holds no state, so it recycles safely.
 * @param isSubject True for the post that its own screen is about.
 */
function PostCard({postId, isSubject = false, isInThread = isSubject}) {
  const navigation = useNavigation();
  const openOverlay = usePostOverlay();
  const openMember = useOpenMember();
  const post = useSelector(state => selectDisplayedPost(state, postId));
  const author = useSelector(state => selectMember(state, post?.authorId));
  const reposter = useSelector(state => selectReposter(state, postId));
  if (!post) {
    return null;
  }
  const openPost = isSubject
    ? undefined
    : () => navigation.push('Post', {postId: post.id});

  return (
    // Not one accessible element, so that a screen reader reaches the controls
    // inside. The menu offers "Open post" in its place.
    <Pressable
      role="article"
      accessible={false}
      onPress={openPost}
      style={({pressed}) => [
        styles.card,
        pressed && !isSubject && styles.pressed,
      ]}>
      {reposter && (
        <ContextLine
          icon="repeat-variant"
          text={`${reposter.displayName} reposted`}
        />
      )}
      {post.replyToId && !isInThread && (
        <ContextLine icon="reply-outline" text="Replied in a thread" />
      )}
      <View style={styles.header}>
        <MemberIdentity
          member={author}
          detail={formatAge(post.createdAt)}
          onPress={() => openMember(author)}
        />
        <IconButton
          icon="dots-horizontal"
          label="More options"
          color="textSecondary"
          onPress={() =>
            openOverlay('menu', {
              post,
              author,
              onOpenPost: openPost,
              onRemoved: isSubject ? navigation.goBack : undefined,
            })
          }
        />
      </View>
      <PostContent post={post} />
      {post.state === 'hidden' ? (
        <Notice
          isError
          icon="eye-off-outline"
          message={`Hidden by a moderator: ${post.hiddenReason}. Other members can’t see it.`}
          style={styles.hiddenNotice}
        />
      ) : (
        <PostActions post={post} author={author} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  pressed: {backgroundColor: colors.surface},
  header: {flexDirection: 'row', alignItems: 'center', marginRight: -10},
  contextLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
  contextText: {flex: 1},
  hiddenNotice: {marginBottom: spacing.sm},
});

export default memo(PostCard);
