import {StyleSheet, View} from 'react-native';

import {useDevice} from '../../device/DeviceContext';
import {colors, radii} from '../../theme';
import Icon from '../Icon';
import Text from '../Text';

function AvatarContent({avatarUrl, displayName, size}) {
  const {CachedImage} = useDevice();
  if (avatarUrl) {
    return (
      <CachedImage
        source={{uri: avatarUrl}}
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  const initial = displayName?.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase();
  if (!initial) {
    return <Icon name="account-outline" size={size / 2} color="primary" />;
  }
  return (
    <Text
      variant="bodyBold"
      color="primary"
      allowFontScaling={false}
      style={{fontSize: size * 0.4, lineHeight: size * 0.6}}>
      {initial}
    </Text>
  );
}

export default function Avatar({member, size = 44}) {
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size}]}>
      <AvatarContent
        avatarUrl={member.avatarUrl}
        displayName={member.displayName}
        size={size}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
});
