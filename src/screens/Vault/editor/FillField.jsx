import Slider from '@react-native-community/slider';
import {estimateValue} from '@spritzfolk/rules/bottles';
import {formatMoney} from '@spritzfolk/rules/money';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import FragranceTile from '../../../components/fragrance/FragranceTile';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import {colors, MIN_TOUCH_SIZE, spacing} from '../../../theme';

function formatEstimate({fields, errors}) {
  const isComplete = !errors.size && !errors.fill;
  const value = isComplete ? estimateValue(fields, fields.fragrance) : null;
  return value === null ? '—' : formatMoney(value);
}

/** The slider, the typed figure and the drawn bottle all show one fill level. */
export default function FillField({form}) {
  const {fragrance, fillPct = 0} = form.fields;
  // Feeding each step back as `value` makes the native thumb jump while dragged.
  const [dragStartPct, setDragStartPct] = useState(null);
  return (
    <View>
      <View style={styles.row}>
        <FragranceTile fragrance={fragrance} fillPct={fillPct} size={124} />
        <View style={styles.figures}>
          <TextField
            label="Fill level (%)"
            inputMode="numeric"
            selectTextOnFocus
            {...form.getInputProps('fill')}
          />
          <View>
            <Text variant="caption" color="textSecondary">
              Estimated value
            </Text>
            <Text variant="figure">{formatEstimate(form)}</Text>
          </View>
        </View>
      </View>
      <Slider
        accessibilityLabel="Fill level"
        aria-valuenow={fillPct}
        value={dragStartPct ?? fillPct}
        minimumValue={0}
        maximumValue={100}
        step={1}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        onSlidingStart={() => setDragStartPct(fillPct)}
        onValueChange={value => form.setValue('fill', value.toFixed())}
        onSlidingComplete={() => setDragStartPct(null)}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.gutter},
  figures: {flex: 1, gap: spacing.sm},
  slider: {height: MIN_TOUCH_SIZE},
});
