import {formatFragranceName} from '@spritzfolk/rules/fragrances';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useDevice} from '../../device/DeviceContext';
import {formatAge} from '../../format';
import {selectMember, selectPost} from '../../store/entities/selectors';
import {colors, radii, spacing} from '../../theme';
import MemberIdentity from '../member/MemberIdentity';
import Text from '../Text';
import Touchable from '../Touchable';
import UnavailablePost from './UnavailablePost';

export default function QuotedPost({postId, onPress}) {
  const {CachedImage} = useDevice();
  const post = useSelector(state => selectPost(state, postId));
  const author = useSelector(state => selectMember(state, post?.authorId));
  if (post?.state !== 'visible') {
    return <UnavailablePost />;
  }
  const Container = onPress ? Touchable : View;
  const previewUrl = post.media[0]?.feedUrl;

  return (
    <Container onPress={onPress} style={styles.quote}>
      <View style={styles.row}>
        <MemberIdentity
          member={author}
          detail={formatAge(post.createdAt)}
          avatarSize={32}
        />
      </View>
      <View style={styles.row}>
        {previewUrl && (
          <CachedImage
            source={{uri: previewUrl}}
            resizeMode="cover"
            style={styles.preview}
          />
        )}
        <Text variant="detail" numberOfLines={4} style={styles.text}>
          {post.text || post.fragrances.map(formatFragranceName).join(', ')}
        </Text>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  quote: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  row: {flexDirection: 'row', gap: spacing.md},
  preview: {width: 64, height: 64, borderRadius: radii.control},
  text: {flex: 1},
});
