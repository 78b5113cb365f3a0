import {formatLocalDate} from '@spritzfolk/rules/wears';
import {addMonths} from 'date-fns/addMonths';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {format} from 'date-fns/format';
import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {colors, MIN_TOUCH_SIZE, radii, spacing} from '../../../theme';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
// Just under a seventh, so that rounding never wraps a week.
const COLUMN_WIDTH_PCT = 14.28;

/** A month of days up to `today`, with a tint on those in `wornDates`. */
export default function WearCalendar({
  selectedDate,
  today,
  wornDates,
  onSelect,
}) {
  const [month, setMonth] = useState(startOfMonth(parseISO(selectedDate)));
  const nextMonth = addMonths(month, 1);
  const leadingWidth = `${(getISODay(month) - 1) * COLUMN_WIDTH_PCT}%`;

  function renderDay(day) {
    const date = formatLocalDate(day);
    const isSelected = date === selectedDate;
    const isWorn = wornDates.has(date);
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={format(day, 'd MMMM yyyy') + (isWorn ? ', worn' : '')}
        aria-checked={isSelected}
        disabled={date > today && !isSelected}
        onPress={() => onSelect(date)}
        style={[styles.column, styles.cell]}>
        <View
          style={[
            styles.day,
            isWorn && styles.worn,
            isSelected && styles.selected,
          ]}>
          <Text
            variant="label"
            color={isSelected ? 'textInverse' : 'text'}
            maxFontSizeMultiplier={1.4}>
            {day.getDate()}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="bodyBold" aria-live="polite">
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={formatLocalDate(nextMonth) > today}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.column}>
            {weekday}
          </Text>
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label="Day"
        style={[styles.grid, styles.weeks]}>
        <View style={{width: leadingWidth}} />
        {eachDayOfInterval({start: month, end: endOfMonth(month)}).map(
          renderDay,
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes in most of the gutter, for 44-point days on a 320-point screen.
  calendar: {marginHorizontal: -spacing.md},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  grid: {flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start'},
  // Room for six weeks keeps the month buttons still.
  weeks: {minHeight: 6 * MIN_TOUCH_SIZE},
  column: {width: `${COLUMN_WIDTH_PCT}%`},
  cell: {height: MIN_TOUCH_SIZE, padding: 2},
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  worn: {backgroundColor: colors.primaryTint},
  selected: {backgroundColor: colors.primary},
});
