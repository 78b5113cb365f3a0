import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/Button';
import {useAddToVault} from '../../hooks/useAddToVault';
import {spacing} from '../../theme';

export default function FragranceActionBar({fragrance}) {
  const navigation = useNavigation();
  const addToVault = useAddToVault();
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
      <Button
        label="Add to Vault"
        onPress={() => addToVault(fragrance)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: spacing.sm},
  button: {flex: 1},
});
