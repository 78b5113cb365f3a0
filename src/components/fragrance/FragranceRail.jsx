import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {capitalize} from '../../format';
import Rail from '../Rail';
import Text from '../Text';
import FragranceCard from './FragranceCard';

export const RAIL_CARD_WIDTH = 184;

function describeMainAccords(fragrance) {
  return capitalize(fragrance.accords.slice(0, 3).join(', '));
}

/** By default a card opens the fragrance's page and lists its main accords. */
export default function FragranceRail({
  fragrances,
  getCaption = describeMainAccords,
  onPress,
}) {
  const navigation = useNavigation();
  const openFragrance = ({id}) =>
    navigation.push('Fragrance', {fragranceId: id});
  return (
    <Rail
      data={fragrances}
      renderItem={({item, index}) => (
        <FragranceCard
          fragrance={item}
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
