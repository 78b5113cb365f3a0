import {useNavigation} from '@react-navigation/native';
import {isOwned} from '@spritzfolk/rules/bottles';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import Button from '../../../components/Button';
import {useRequireFreeSlot} from '../../../hooks/useAddToVault';
import {useToast} from '../../../hooks/useToast';
import {updateBottle, wearsRequested} from '../../../store/vault/actions';
import {spacing} from '../../../theme';
import {useComposeSotd} from '../useComposeSotd';

function OwnButton({bottle}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const requireFreeSlot = useRequireFreeSlot();

  function markOwned() {
    if (requireFreeSlot()) {
      dispatch(updateBottle(bottle.id, {status: 'owned'}));
      showToast('Moved to your shelf');
    }
  }

  const isWish = bottle.status === 'wishlist';
  return (
    <Button
      label={isWish ? 'I own this now' : 'Move back to shelf'}
      variant={isWish ? 'primary' : 'secondary'}
      onPress={markOwned}
    />
  );
}

export default function BottleActionBar({bottle, today}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const composeSotd = useComposeSotd();

  if (!isOwned(bottle)) {
    return <OwnButton bottle={bottle} />;
  }
  if (bottle.isReadOnly) {
    return (
      <Button
        label="Renew Pro"
        onPress={() => navigation.navigate('Paywall', {feature: 'vault'})}
      />
    );
  }
  const isWornToday = bottle.wears.some(wear => wear.date === today);
  return (
    <View style={styles.bar}>
      <Button
        label="Log wear today"
        variant={isWornToday ? 'secondary' : 'primary'}
        onPress={() =>
          dispatch(wearsRequested({bottleIds: [bottle.id], date: today}))
        }
        style={styles.button}
      />
      {isWornToday && (
        <Button
          label="Post SOTD"
          onPress={() => composeSotd(bottle.fragrance)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1},
});
