import {StyleSheet, View} from 'react-native';

import Chip, {ChipGroup} from '../../components/Chip';
import Text from '../../components/Text';
import {capitalize} from '../../format';
import {spacing} from '../../theme';

function ChipField({label, role, hint, errorMessage, children}) {
  const message = errorMessage || hint;
  return (
    <View style={styles.field}>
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
