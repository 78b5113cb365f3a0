import {useNavigation} from '@react-navigation/native';
import {GONE_STATUSES, isOwned} from '@spritzfolk/rules/bottles';
import {formatFragranceName} from '@spritzfolk/rules/fragrances';
import {formatMoney} from '@spritzfolk/rules/money';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import Button from '../../../components/Button';
import FragranceCard from '../../../components/fragrance/FragranceCard';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import {formatQuantity} from '../../../format';
import {wearsRequested} from '../../../store/vault/actions';
import {selectBottle} from '../../../store/vault/selectors';
import {spacing} from '../../../theme';
import {
  describeContents,
  describeLastWear,
  getBottleFlag,
  getDrawnFillPct,
} from '../captions';
import FillGauge from '../FillGauge';
import {useComposeSotd} from '../useComposeSotd';

export const CARD_PADDING = spacing.md / 2;

/** Logs today's wear, and then offers to post it. */
function WearButton({bottle, today}) {
  const dispatch = useDispatch();
  const composeSotd = useComposeSotd();
  let props = {
    label: 'Log wear',
    icon: 'plus',
    onPress: () =>
      dispatch(wearsRequested({bottleIds: [bottle.id], date: today})),
  };
  if (bottle.isReadOnly) {
    props = {label: 'Read-only', icon: 'lock-outline', disabled: true};
  } else if (bottle.wears.some(wear => wear.date === today)) {
    props = {
      label: 'Post SOTD',
      icon: 'check',
      onPress: () => composeSotd(bottle.fragrance),
    };
  }
  return (
    <Button
      {...props}
      aria-label={`${props.label}: ${formatFragranceName(bottle.fragrance)}`}
      variant="secondary"
      isCompact
    />
  );
}

function Estimate({value}) {
  return (
    <Text variant="caption" color="textSecondary">
      <Text variant="bodyBold">
        {value === null ? '—' : formatMoney(value)}
      </Text>
      {value === null ? ' no estimate' : ' estimate'}
    </Text>
  );
}

function BottleCard({bottleId, today}) {
  const navigation = useNavigation();
  const bottle = useSelector(state => selectBottle(state, bottleId));
  if (!bottle) {
    return null;
  }
  const flag = getBottleFlag(bottle);
  return (
    <View style={styles.cell}>
      <FragranceCard
        fragrance={bottle.fragrance}
        fillPct={getDrawnFillPct(bottle)}
        flagLabel={flag.label}
        flagColor={flag.color}
        onPress={() => navigation.navigate('Bottle', {bottleId})}
        style={styles.card}>
        {GONE_STATUSES.includes(bottle.status) ? (
          <Text variant="bodyBold">
            {formatQuantity(bottle.wears.length, 'wear')}
          </Text>
        ) : (
          <Estimate value={bottle.value} />
        )}
        {isOwned(bottle) && <FillGauge bottle={bottle} />}
        <Text variant="caption" color="textSecondary">
          {describeContents(bottle)}
        </Text>
        {isOwned(bottle) && (
          <Text variant="caption" color="textSecondary">
            {describeLastWear(bottle, today)}
          </Text>
        )}
      </FragranceCard>
      {bottle.isFavorite && (
        <View accessible role="img" aria-label="Favourite" style={styles.heart}>
          <Icon name="heart" size={18} color="danger" />
        </View>
      )}
      {isOwned(bottle) && <WearButton bottle={bottle} today={today} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: CARD_PADDING,
    paddingBottom: spacing.section,
  },
  card: {flexGrow: 1},
  heart: {
    position: 'absolute',
    top: spacing.sm,
    right: CARD_PADDING + spacing.sm,
    pointerEvents: 'none',
  },
});

export default memo(BottleCard);
