import {useIsFocused, useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {FORMAT_LABELS} from '@spritzfolk/rules/bottles';
import {memo, useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';

import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import {selectBottle} from '../../store/vault/selectors';
import BottleActionBar from './bottle/BottleActionBar';
import BottleActions from './bottle/BottleActions';
import BottleDetails from './bottle/BottleDetails';
import {formatFullDay} from './captions';
import MissingBottle from './MissingBottle';
import {useSyncWhileFocused} from './useSyncWhileFocused';
import {useToday} from './useToday';
import {VaultScreenBoundary} from './VaultBoundary';

const POSITION_MAINTENANCE = {disabled: true};

const WearRow = memo(function WearRow({wear, isReadOnly}) {
  const navigation = useNavigation();
  const openEditor = () =>
    navigation.navigate('WearEditor', {
      bottleId: wear.bottleId,
      wearId: wear.id,
    });
  return (
    <ListRow
      label={formatFullDay(wear.date)}
      description={wear.note}
      {...(isReadOnly ? {accessory: null} : {onPress: openEditor})}
    />
  );
});

/** Leaves once the bottle is deleted: here, in its editor or on another phone. */
function useLeaveWhenDeleted(exists) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasExistedRef = useRef(false);
  useEffect(() => {
    hasExistedRef.current ||= exists;
    if (isFocused && hasExistedRef.current && !exists) {
      navigation.goBack();
    }
  }, [exists, isFocused, navigation]);
}

function BottlePage({bottleId}) {
  const today = useToday();
  const bottle = useSelector(state => selectBottle(state, bottleId));
  useLeaveWhenDeleted(Boolean(bottle));
  if (!bottle) {
    return <MissingBottle />;
  }
  return (
    <Screen
      title={FORMAT_LABELS[bottle.format]}
      actions={<BottleActions bottle={bottle} />}
      footer={<BottleActionBar bottle={bottle} today={today} />}>
      <FlashList
        data={bottle.wears}
        keyExtractor={wear => wear.id}
        renderItem={({item}) => (
          <WearRow wear={item} isReadOnly={bottle.isReadOnly} />
        )}
        maintainVisibleContentPosition={POSITION_MAINTENANCE}
        ListHeaderComponent={<BottleDetails bottle={bottle} today={today} />}
      />
    </Screen>
  );
}

export default function BottleScreen({route}) {
  useSyncWhileFocused();
  return (
    <VaultScreenBoundary title="Bottle">
      <BottlePage bottleId={route.params.bottleId} />
    </VaultScreenBoundary>
  );
}
