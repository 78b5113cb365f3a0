import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from '../../../components/Button';
import {MultipleChoiceField} from '../../../components/ChoiceFields';
import Sheet from '../../../components/Sheet';
import {formatQuantity} from '../../../format';
import {spacing} from '../../../theme';
import {countFilters, FILTER_GROUPS, NO_FILTERS} from './shelfView';

const FilterGroup = memo(function FilterGroup({group, values, onChange}) {
  return (
    <MultipleChoiceField
      label={group.title}
      options={group.options.map(option => option.label)}
      values={values}
      onChange={newValues => onChange({[group.key]: newValues})}
    />
  );
});

/** Choices apply at once, so the button can say how many bottles match. */
export default function FilterSheet({view, matchCount, onChange, onClose}) {
  const footer = (
    <View style={styles.footer}>
      <Button
        label="Clear"
        variant="secondary"
        disabled={countFilters(view) === 0}
        onPress={() => onChange(NO_FILTERS)}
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
      {FILTER_GROUPS.map(group => (
        <FilterGroup
          key={group.key}
          group={group}
          values={view[group.key]}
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
