import {computeYearlySavingsPct} from '@spritzfolk/rules/pro';
import {StyleSheet, View} from 'react-native';

import OptionRow from '../../components/OptionRow';
import Skeleton, {SkeletonBlock} from '../../components/skeleton/Skeleton';
import Text from '../../components/Text';
import {capitalize} from '../../format';
import {colors, radii, spacing} from '../../theme';
import {PERIOD_NAMES} from './planText';

const OPTION_HEIGHT = 68;

function PlanOption({plan, savingsPct = 0, selectedId, disabled, onSelect}) {
  const isSelected = plan.id === selectedId;
  return (
    <OptionRow
      role="radio"
      isSelected={isSelected}
      disabled={disabled}
      onPress={() => onSelect(plan.id)}
      style={[styles.option, isSelected && styles.selected]}>
      <View style={styles.description}>
        <View style={styles.name}>
          <Text variant="bodyBold">{capitalize(plan.id)}</Text>
          {savingsPct > 0 && (
            <Text variant="eyebrow" color="success">
              Save {savingsPct}%
            </Text>
          )}
        </View>
        {plan.trialDays > 0 && (
          <Text variant="caption" color="textSecondary">
            {plan.trialDays}-day free trial
          </Text>
        )}
      </View>
      <View style={styles.price}>
        <Text variant="title">{plan.priceText}</Text>
        <Text variant="caption" color="textSecondary">
          a {PERIOD_NAMES[plan.id]}
        </Text>
      </View>
    </OptionRow>
  );
}

export function PlanPickerSkeleton() {
  return (
    <Skeleton count={2} style={styles.picker}>
      <SkeletonBlock height={OPTION_HEIGHT} />
    </Skeleton>
  );
}

export default function PlanPicker({plans: {monthly, yearly}, ...optionProps}) {
  const savingsPct = computeYearlySavingsPct(
    monthly.priceMicros,
    yearly.priceMicros,
  );
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.picker}>
      <PlanOption plan={yearly} savingsPct={savingsPct} {...optionProps} />
      <PlanOption plan={monthly} {...optionProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: spacing.sm},
  option: {
    minHeight: OPTION_HEIGHT,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.control,
  },
  selected: {borderColor: colors.primary},
  description: {flex: 1},
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  price: {maxWidth: '55%', alignItems: 'flex-end'},
});
