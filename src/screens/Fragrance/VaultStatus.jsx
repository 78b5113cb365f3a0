import {useNavigation} from '@react-navigation/native';
import {isOwned, STATUS_LABELS} from '@spritzfolk/rules/bottles';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import ListRow from '../../components/ListRow';
import {useAddToVault} from '../../hooks/useAddToVault';
import {selectBottlesOfFragrance} from '../../store/vault/selectors';
import {colors, radii, spacing} from '../../theme';
import {describeContents} from '../Vault/captions';

function describeBottle(bottle) {
  const contents = describeContents(bottle);
  if (isOwned(bottle)) {
    return {
      icon: 'check-circle-outline',
      label: 'In your Vault',
      description: `${contents} full`,
    };
  }
  if (bottle.status === 'wishlist') {
    return {
      icon: 'star-outline',
      label: 'On your wishlist',
      description: contents,
    };
  }
  return {
    icon: 'archive-outline',
    label: 'You had this',
    description: `${contents} · ${STATUS_LABELS[bottle.status]}`,
  };
}

/** The member's bottles of `fragrance`, or the way to the wishlist if there are none. */
export default function VaultStatus({fragrance}) {
  const navigation = useNavigation();
  const addToVault = useAddToVault();
  const bottles = useSelector(state =>
    selectBottlesOfFragrance(state, fragrance.id),
  );

  return (
    <View style={styles.card}>
      {bottles.map(bottle => (
        <ListRow
          key={bottle.id}
          {...describeBottle(bottle)}
          onPress={() => navigation.push('Bottle', {bottleId: bottle.id})}
        />
      ))}
      {bottles.length === 0 && (
        <ListRow
          icon="playlist-plus"
          label="Add to wishlist"
          onPress={() => addToVault(fragrance, {status: 'wishlist'})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.gutter,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
});
