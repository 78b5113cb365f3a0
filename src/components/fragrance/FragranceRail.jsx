import {StyleSheet} from 'react-native';

import Rail from '../Rail';
import Text from '../Text';
import {formatScentList} from './captions';
import FragranceCard from './FragranceCard';
import {useOpenFragrance} from './useOpenFragrance';

export const RAIL_CARD_WIDTH = 184;

function describeMainAccords(fragrance) {
  return formatScentList(fragrance.accords.slice(0, 3));
}

/** By default a card opens the fragrance's page and lists its main accords. */
export default function FragranceRail({
  fragrances,
  getCaption = describeMainAccords,
  showsTier = true,
  onPress,
}) {
  const openFragrance = useOpenFragrance();
  return (
    <Rail
      data={fragrances}
      renderItem={({item, index}) => (
        <FragranceCard
          fragrance={item}
          flagLabel={showsTier ? item.tier : null}
          onPress={onPress ?? openFragrance}
          style={styles.card}>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {getCaption(item, index)}
          </Text>
        </FragranceCard>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: {width: RAIL_CARD_WIDTH},
});
