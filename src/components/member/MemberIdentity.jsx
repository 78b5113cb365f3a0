import {StyleSheet, View} from 'react-native';

import {useIsStackedLayout} from '../../hooks/useIsStackedLayout';
import {spacing} from '../../theme';
import Text from '../Text';
import Touchable from '../Touchable';
import Avatar from './Avatar';
import MemberName from './MemberName';

/** An avatar, name and handle that fill a row. `detail` follows the handle. */
export default function MemberIdentity({
  member,
  detail,
  avatarSize,
  isCompact,
  onPress,
}) {
  const isStacked = useIsStackedLayout();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.identity}>
      <Avatar member={member} size={avatarSize} />
      <View style={styles.texts}>
        <MemberName member={member} isCompact={isCompact || isStacked} />
        <View style={styles.secondLine}>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.handle}>
            @{member.handle}
          </Text>
          {Boolean(detail) && (
            <Text variant="caption" color="textSecondary" style={styles.detail}>
              {` · ${detail}`}
            </Text>
          )}
        </View>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1},
  secondLine: {flexDirection: 'row'},
  handle: {flexShrink: 1},
  detail: {flexShrink: 0},
});
