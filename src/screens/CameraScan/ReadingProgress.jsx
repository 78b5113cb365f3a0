import {Image, StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';

import Text from '../../components/Text';
import {colors, radii, spacing} from '../../theme';

export default function ReadingProgress({photo, progress}) {
  const isUploaded = progress === 1;
  return (
    <View style={styles.container}>
      <Image
        source={{uri: photo.uri}}
        resizeMode="contain"
        aria-hidden
        style={styles.photo}
      />
      <Text role="status" aria-live="polite" variant="label">
        {isUploaded ? 'Reading the label…' : 'Sending your photo…'}
      </Text>
      <View>
        <ProgressBar
          aria-label="Scan progress"
          progress={progress}
          indeterminate={isUploaded}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, gap: spacing.md},
  photo: {
    flexGrow: 1,
    minHeight: 140,
    borderRadius: radii.control,
    backgroundColor: colors.divider,
  },
});
