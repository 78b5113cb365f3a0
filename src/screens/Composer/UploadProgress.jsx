import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';

import Text from '../../components/Text';
import {MIN_TOUCH_SIZE, spacing} from '../../theme';

export default function UploadProgress({progress}) {
  return (
    <View style={styles.container}>
      <Text variant="caption" color="textSecondary">
        Posting… {Math.round(progress * 100)}%
      </Text>
      <View>
        <ProgressBar aria-label="Upload progress" animatedValue={progress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
