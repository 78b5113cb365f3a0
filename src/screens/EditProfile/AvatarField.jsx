import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/Button';
import MediaSourceSheet from '../../components/MediaSourceSheet';
import Avatar from '../../components/member/Avatar';
import {spacing} from '../../theme';

export default function AvatarField({form: {values, updateValues}}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const setAvatar = asset =>
    updateValues({avatarAsset: asset, avatarUrl: asset?.uri ?? null});
  const removeAction = values.avatarUrl && {
    label: 'Remove photo',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => setAvatar(null),
  };

  return (
    <View style={styles.field}>
      <Avatar member={values} size={80} />
      <Button
        label={values.avatarUrl ? 'Change photo' : 'Add a photo'}
        icon="camera-outline"
        variant="secondary"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MediaSourceSheet
          kind="photo"
          extraAction={removeAction}
          onPick={([asset]) => setAvatar(asset)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.gutter,
  },
});
