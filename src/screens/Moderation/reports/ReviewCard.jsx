import {useNavigation} from '@react-navigation/native';
import {formatFragranceName} from '@spritzfolk/rules/fragrances';
import {StyleSheet, View} from 'react-native';

import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import MemberIdentity from '../../../components/member/MemberIdentity';
import MediaGrid from '../../../components/post/MediaGrid';
import Text from '../../../components/Text';
import {colors, radii, spacing} from '../../../theme';

function PostContent({post: {text, media, fragrances, quoteOf}}) {
  const altTexts = media.map(item => item.altText).filter(Boolean);
  return (
    <>
      {text !== '' && <Text>{text}</Text>}
      {media.length > 0 && <MediaGrid media={media} />}
      {altTexts.length > 0 && (
        <Text variant="detail" color="textSecondary">
          Described as: {altTexts.join(' · ')}
        </Text>
      )}
      {fragrances.length > 0 && (
        <Text variant="detail" color="textSecondary">
          Tagged: {fragrances.map(formatFragranceName).join(', ')}
        </Text>
      )}
      {quoteOf && (
        <Text variant="detail" color="textSecondary" numberOfLines={4}>
          Quoting @{quoteOf.author.handle}: {quoteOf.text}
        </Text>
      )}
    </>
  );
}

/**
 * A post, or without one a profile, with the decisions that a moderator can take.
 * @param actions `Button` props.
 */
export default function ReviewCard({
  eyebrow,
  reasonText,
  member,
  post,
  actions,
}) {
  const navigation = useNavigation();
  return (
    <View role="article" style={styles.card}>
      <View style={styles.header}>
        <Text variant="eyebrow" color="textSecondary">
          {eyebrow}
        </Text>
        <Text variant="label" color="danger">
          {reasonText}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={styles.identity}>
          <MemberIdentity
            member={member}
            detail={member.isSuspended && 'Suspended'}
            onPress={() =>
              navigation.push('ModerateMember', {userId: member.id})
            }
          />
          {post && !member.isSuspended && (
            <IconButton
              icon="comment-text-outline"
              label="Open thread"
              color="textSecondary"
              onPress={() => navigation.push('Post', {postId: post.id})}
            />
          )}
        </View>
        {post && <PostContent post={post} />}
        {!post && member.bio !== '' && <Text>{member.bio}</Text>}
        <View style={styles.actions}>
          {actions.map(action => (
            <Button
              key={action.label}
              variant="secondary"
              isCompact
              style={styles.action}
              {...action}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  header: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.dangerTint,
  },
  body: {gap: spacing.md, padding: spacing.md},
  identity: {flexDirection: 'row', alignItems: 'center'},
  actions: {flexDirection: 'row', gap: spacing.sm},
  action: {flex: 1},
});
