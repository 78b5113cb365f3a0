import {StyleSheet, View} from 'react-native';

import Chip, {ChipGroup} from './Chip';
import Text from './Text';
import {capitalize} from '../format';
import {spacing} from '../theme';

function FieldHeader({label, hint, errorMessage}) {
  const message = errorMessage || hint;
  return (
    <View>
      <Text variant="label">{label}</Text>
      {Boolean(message) && (
        <Text
          variant="caption"
          color={errorMessage ? 'danger' : 'textSecondary'}
          aria-live="polite">
          {message}
        </Text>
      )}
    </View>
  );
}

/** A labelled group of chips. `errorMessage` replaces `hint`. */
export function ChipField({label, role, isLabelHidden, children, ...messages}) {
  return (
    <View style={styles.field}>
      {!isLabelHidden && <FieldHeader label={label} {...messages} />}
      <ChipGroup role={role} aria-label={label}>
        {children}
      </ChipGroup>
    </View>
  );
}

/** @param options `[value, label]` pairs. */
export function SingleChoiceField({options, value, onChange, ...fieldProps}) {
  return (
    <ChipField role="radiogroup" {...fieldProps}>
      {options.map(([option, label]) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipField>
  );
}

/** @param options Strings, each its own label. */
export function MultipleChoiceField({
  options,
  values,
  onChange,
  ...fieldProps
}) {
  function toggleOption(option) {
    onChange(
      values.includes(option)
        ? values.filter(value => value !== option)
        : [...values, option],
    );
  }

  return (
    <ChipField role="group" {...fieldProps}>
      {options.map(option => (
        <Chip
          key={option}
          label={capitalize(option)}
          isSelected={values.includes(option)}
          onPress={() => toggleOption(option)}
        />
      ))}
    </ChipField>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});
