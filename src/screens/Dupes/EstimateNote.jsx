import {SAVINGS_SIZE_ML} from '@spritzfolk/rules/dupes';

import Text from '../../components/Text';

export default function EstimateNote() {
  return (
    <Text variant="caption" color="textSecondary">
      Matches compare accords and scent profiles, not longevity or projection,
      so smell before you buy. Prices are estimates of US retail for{' '}
      {SAVINGS_SIZE_ML} ml.
    </Text>
  );
}
