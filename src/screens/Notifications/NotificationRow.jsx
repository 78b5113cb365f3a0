import {useNavigation} from '@react-navigation/native';
import {describeNotification} from '@spritzfolk/rules/notifications';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import Icon from '../../components/Icon';
import Avatar from '../../components/member/Avatar';
import {useOpenMember} from '../../components/member/useOpenMember';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {formatAge} from '../../format';
import {colors, radii, spacing} from '../../theme';

const ICONS = {
  reply: {name: 'comment', color: 'primary'},
  follow: {name: 'account-plus', color: 'primary'},
  like: {name: 'heart', color: 'danger'},
};

function NotificationRow({notification}) {
  const navigation = useNavigation();
  const openMember = useOpenMember();
  const {type, actor, postId, postText, read, updatedAt} = notification;
  const openSubject = () =>
    postId ? navigation.push('Post', {postId}) : openMember(actor);

  return (
    <Touchable
      onPress={openSubject}
      style={[styles.row, !read && styles.unread]}>
      <View>
        <Avatar member={actor} />
        <View style={styles.typeIcon}>
          <Icon {...ICONS[type]} size={14} />
        </View>
      </View>
      <View style={styles.texts}>
        <Text>
          <Text variant="bodyBold">{actor.displayName}</Text>{' '}
          {describeNotification(notification)}
        </Text>
        {Boolean(postText) && (
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            {postText}
          </Text>
        )}
      </View>
      <View style={styles.status}>
        <Text variant="caption" color="textSecondary">
          {formatAge(updatedAt)}
        </Text>
        {!read && (
          <Text variant="eyebrow" color="primary">
            New
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  unread: {backgroundColor: colors.primaryTint},
  typeIcon: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  texts: {flex: 1, alignSelf: 'center', gap: 2},
  status: {alignItems: 'flex-end', gap: 2, paddingTop: 3},
});

export default memo(NotificationRow);
