import {StyleSheet, View} from 'react-native';

import Avatar from '../../../components/member/Avatar';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import {formatCount, formatDate, pluralize} from '../../../format';
import {spacing} from '../../../theme';

/** Nothing is truncated, because a report may be about the name or the bio. */
export default function MemberSummary({member}) {
  const {displayName, handle, bio, followerCount} = member;
  const facts = [
    member.isModerator && 'Moderator',
    `Joined ${formatDate(member.createdAt)}`,
    `${formatCount(followerCount)} ${pluralize(followerCount, 'follower')}`,
  ];

  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <Avatar member={member} size={56} />
        <View style={styles.names}>
          <Text variant="bodyBold">{displayName}</Text>
          <Text variant="detail" color="textSecondary">
            @{handle}
          </Text>
        </View>
      </View>
      {bio !== '' && <Text>{bio}</Text>}
      <Text variant="detail" color="textSecondary">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {member.isSuspended && (
        <Notice
          isError
          icon="account-cancel-outline"
          message="Suspended. This member can’t sign in, and their profile and posts are hidden."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  names: {flex: 1},
});
