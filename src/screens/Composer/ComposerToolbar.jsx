import {
  MAX_PHOTOS,
  validateMediaSelection,
  validateVideoDuration,
} from '@spritzfolk/rules/media';
import {
  buildPostText,
  MAX_POST_CHARACTERS,
  MAX_POST_FRAGRANCES,
} from '@spritzfolk/rules/posts';
import {countCharacters} from '@spritzfolk/rules/text';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Chip from '../../components/Chip';
import FragrancePicker from '../../components/fragrance/FragrancePicker';
import IconButton from '../../components/IconButton';
import MediaSourceSheet from '../../components/MediaSourceSheet';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import {addFragrance} from '../../store/drafts/prefill';

function CharacterCounter({draft}) {
  const remainingCount =
    MAX_POST_CHARACTERS - countCharacters(buildPostText(draft));
  return (
    <Text
      variant="caption"
      color={remainingCount < 0 ? 'danger' : 'textSecondary'}
      align="right"
      style={styles.counter}>
      {Math.abs(remainingCount)} {remainingCount < 0 ? 'over' : 'left'}
    </Text>
  );
}

export default function ComposerToolbar({draft, onChange}) {
  // "photo", "video", "fragrance" or null.
  const [openPicker, setOpenPicker] = useState(null);
  const [mediaError, setMediaError] = useState(null);
  const {attachments, fragrances, isSotd} = draft;
  const attachedAssets = attachments.map(({asset}) => asset);
  const canAttach = kind =>
    !validateMediaSelection([...attachedAssets, {kind}]);
  const closePicker = () => setOpenPicker(null);

  function attachAssets(assets) {
    const durationError = validateVideoDuration(assets[0].durationS ?? 0);
    // Some Android pickers ignore the selection limit.
    setMediaError(
      durationError ?? validateMediaSelection([...attachedAssets, ...assets]),
    );
    if (!durationError) {
      const newAttachments = assets.map(asset => ({asset, altText: ''}));
      onChange({
        attachments: [...attachments, ...newAttachments].slice(0, MAX_PHOTOS),
      });
    }
  }

  return (
    <>
      {mediaError && <Notice isError message={mediaError} />}
      <View style={styles.toolbar}>
        <IconButton
          icon="image-outline"
          label="Add photos"
          color="primary"
          disabled={!canAttach('photo')}
          onPress={() => setOpenPicker('photo')}
        />
        <IconButton
          icon="video-outline"
          label="Add a video"
          color="primary"
          disabled={!canAttach('video')}
          onPress={() => setOpenPicker('video')}
        />
        <IconButton
          icon="bottle-tonic-plus-outline"
          label="Tag a fragrance"
          color="primary"
          disabled={fragrances.length >= MAX_POST_FRAGRANCES}
          onPress={() => setOpenPicker('fragrance')}
        />
        <Chip
          label="SOTD"
          icon={isSotd ? 'check' : 'pound'}
          isSelected={isSotd}
          onPress={() => onChange({isSotd: !isSotd})}
        />
        <CharacterCounter draft={draft} />
      </View>
      {openPicker === 'fragrance' && (
        <FragrancePicker
          onPick={fragrance =>
            onChange({fragrances: addFragrance(fragrances, fragrance)})
          }
          onClose={closePicker}
        />
      )}
      {(openPicker === 'photo' || openPicker === 'video') && (
        <MediaSourceSheet
          kind={openPicker}
          maxCount={MAX_PHOTOS - attachments.length}
          onPick={attachAssets}
          onClose={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 2,
    marginLeft: -10,
  },
  counter: {flexGrow: 1},
});
