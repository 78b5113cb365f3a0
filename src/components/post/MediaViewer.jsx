import {useState} from 'react';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import Video from 'react-native-video';

import {useDevice} from '../../device/DeviceContext';
import {useToast} from '../../hooks/useToast';
import {colors, spacing} from '../../theme';
import FullScreenOverlay from '../FullScreenOverlay';
import IconButton from '../IconButton';
import Text from '../Text';
import ZoomablePhoto from './ZoomablePhoto';

function VideoPlayer({video}) {
  const showToast = useToast();
  return (
    <Video
      source={{uri: video.url}}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={() => showToast('This video can’t be played right now.')}
      style={styles.video}
    />
  );
}

export default function MediaViewer({media, initialIndex, onClose}) {
  const {Pager} = useDevice();
  const [index, setIndex] = useState(initialIndex);

  return (
    <FullScreenOverlay
      label="Photos and video"
      backgroundColor={colors.viewerBackground}
      onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={styles.header}>
        <IconButton
          icon="close"
          label="Close"
          color="textInverse"
          onPress={onClose}
        />
        {media.length > 1 && (
          <Text variant="label" color="textInverse">
            {index + 1} of {media.length}
          </Text>
        )}
      </View>
      <Pager
        initialPage={initialIndex}
        onPageSelected={event => setIndex(event.nativeEvent.position)}
        style={styles.pager}>
        {media.map(item => (
          <View key={item.id} collapsable={false}>
            {item.kind === 'video' ? (
              <VideoPlayer video={item} />
            ) : (
              <ZoomablePhoto photo={item} />
            )}
          </View>
        ))}
      </Pager>
      <ScrollView style={styles.altTextArea} alwaysBounceVertical={false}>
        <Text
          variant="detail"
          color="textInverse"
          align="center"
          style={styles.altText}>
          {media[index].altText}
        </Text>
      </ScrollView>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 6,
  },
  pager: {flex: 1},
  video: {width: '100%', height: '100%'},
  altTextArea: {flexGrow: 0, maxHeight: '25%'},
  altText: {minHeight: 56, padding: spacing.gutter},
});
