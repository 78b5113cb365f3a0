import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/Button';
import {spacing} from '../../theme';

export default function FragranceActionBar({fragrance}) {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      {fragrance.kind === 'fragrance' && (
        <Button
          label="Find dupes"
          variant="secondary"
          onPress={() =>
            navigation.push('DupeFinder', {fragranceId: fragrance.id})
          }
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: spacing.sm},
  button: {flex: 1},
});
