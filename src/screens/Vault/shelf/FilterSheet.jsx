import {StyleSheet, View} from 'react-native';

import Button from '../../../components/Button';
import {MultipleChoiceField} from '../../../components/ChoiceFields';
import Sheet from '../../../components/Sheet';
import {spacing} from '../../../theme';
import {formatQuantity} from '../captions';
import {FILTER_GROUPS} from './shelfView';

/** Choices apply at once, so the button can say how many bottles match. */
export default function FilterSheet({
  filterLabels,
  matchCount,
  onChange,
  onClose,
}) {
  const footer = (
    <View style={styles.footer}>
      <Button
        label="Clear"
        variant="secondary"
        disabled={filterLabels.length === 0}
        onPress={() => onChange([])}
        style={styles.clearButton}
      />
      <Button
        label={`Show ${formatQuantity(matchCount, 'bottle')}`}
        onPress={onClose}
        style={styles.showButton}
      />
    </View>
  );
  return (
    <Sheet title="Filter" footer={footer} onClose={onClose}>
      {FILTER_GROUPS.map(({title, options}) => (
        <MultipleChoiceField
          key={title}
          label={title}
          options={options.map(option => option.label)}
          values={filterLabels}
          onChange={onChange}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm},
  clearButton: {flex: 1},
  showButton: {flex: 2},
});
