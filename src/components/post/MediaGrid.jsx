import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {useDevice} from '../../device/DeviceContext';
import {colors, radii} from '../../theme';
import Touchable from '../Touchable';
import {usePostOverlay} from './PostOverlayContext';
import VideoBadge from './VideoBadge';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;
const GRID_ASPECT_RATIO = 3 / 2;

// The media indexes in each column, by the number of media.
const COLUMN_LAYOUTS = {
  1: [[0]],
  2: [[0], [1]],
  3: [[0], [1, 2]],
  4: [
    [0, 2],
    [1, 3],
  ],
};

function getAspectRatio(media) {
  if (media.length > 1) {
    return GRID_ASPECT_RATIO;
  }
  const ratio = media[0].width / media[0].height;
  return Math.min(Math.max(ratio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

function MediaCell({media, index}) {
  const {CachedImage} = useDevice();
  const openOverlay = usePostOverlay();
  const {kind, feedUrl, altText, durationS} = media[index];
  const defaultLabel =
    kind === 'video' ? 'Play video' : `Photo ${index + 1} of ${media.length}`;

  return (
    <Touchable
      aria-label={altText || defaultLabel}
      onPress={() => openOverlay('viewer', {media, initialIndex: index})}
      style={styles.cell}>
      {feedUrl && (
        <CachedImage
          source={{uri: feedUrl}}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {kind === 'video' && <VideoBadge durationS={durationS} />}
    </Touchable>
  );
}

function MediaGrid({media}) {
  return (
    <View style={[styles.grid, {aspectRatio: getAspectRatio(media)}]}>
      {COLUMN_LAYOUTS[media.length].map((mediaIndexes, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {mediaIndexes.map(index => (
            <MediaCell key={index} media={media} index={index} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  column: {flex: 1, gap: 2},
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.skeleton,
  },
});

export default memo(MediaGrid);
