import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/Button';
import Avatar from '../../components/member/Avatar';
import FollowButton from '../../components/member/FollowButton';
import MemberName from '../../components/member/MemberName';
import RichText from '../../components/post/RichText';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {formatCount, pluralize} from '../../format';
import {useShareLink} from '../../hooks/useShareLink';
import {useToggle} from '../../hooks/useToggle';
import {MIN_TOUCH_SIZE, spacing} from '../../theme';

function ConnectionCount({userId, relation, count, label}) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.push('Connections', {userId, relation})}
      style={styles.count}>
      <Text color="textSecondary">
        <Text variant="bodyBold">{formatCount(count)}</Text> {label}
      </Text>
    </Touchable>
  );
}

export default function ProfileHeader({member, isOwn}) {
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const follow = useToggle('follow', member.id);
  const followerCount = isOwn ? member.followerCount : follow.count;

  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Avatar member={member} size={72} />
        <View style={styles.fill}>
          <MemberName
            member={member}
            variant="title"
            numberOfLines={3}
            style={styles.name}
          />
          <Text variant="detail" color="textSecondary">
            @{member.handle}
          </Text>
        </View>
      </View>
      {member.bio !== '' && <RichText text={member.bio} />}
      <View style={styles.counts}>
        <ConnectionCount
          userId={member.id}
          relation="followers"
          count={followerCount}
          label={pluralize(followerCount, 'follower')}
        />
        <ConnectionCount
          userId={member.id}
          relation="following"
          count={member.followingCount}
          label="following"
        />
      </View>
      <View style={styles.buttons}>
        {isOwn ? (
          <Button
            label="Edit profile"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('EditProfile')}
            style={styles.fill}
          />
        ) : (
          <FollowButton member={member} style={styles.fill} />
        )}
        <Button
          label="Share profile"
          variant="secondary"
          isCompact
          onPress={() =>
            shareLink(
              'member',
              member.handle,
              `${member.displayName} on Spritzfolk`,
            )
          }
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm},
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    marginBottom: spacing.md,
  },
  name: {flexWrap: 'wrap'},
  counts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.section},
  count: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  buttons: {flexDirection: 'row', gap: spacing.sm},
  fill: {flex: 1},
});
