import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import ActionSheet from '../../../components/ActionSheet';
import Chip from '../../../components/Chip';
import Icon from '../../../components/Icon';
import SegmentedTabs from '../../../components/SegmentedTabs';
import {spacing} from '../../../theme';
import FilterSheet from './FilterSheet';
import {countFilters, SHELVES, SORTS} from './shelfView';

const CHECK_MARK = <Icon name="check" color="primary" />;

/** @param onChange Called with the changed properties of `view`. */
export default function ShelfControls({view, matchCount, onChange}) {
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const filterCount = countFilters(view);
  const sortLabel = SORTS[view.sortKey].label;

  return (
    <View style={styles.controls}>
      <SegmentedTabs
        tabs={SHELVES}
        selectedKey={view.shelfKey}
        onSelect={shelfKey => onChange({shelfKey})}
      />
      {(matchCount > 0 || filterCount > 0) && (
        <View style={styles.row}>
          <View style={styles.sortChip}>
            <Chip
              label={sortLabel}
              aria-label={`Sort: ${sortLabel}`}
              icon="sort"
              onPress={() => setOpenSheet('sort')}
            />
          </View>
          <Chip
            label={filterCount > 0 ? `Filter (${filterCount})` : 'Filter'}
            icon={filterCount > 0 ? 'filter' : 'filter-outline'}
            onPress={() => setOpenSheet('filter')}
          />
        </View>
      )}
      {openSheet === 'sort' && (
        <ActionSheet
          title="Sort by"
          actions={Object.entries(SORTS).map(([sortKey, {label}]) => ({
            label,
            accessory: sortKey === view.sortKey ? CHECK_MARK : null,
            onPress: () => onChange({sortKey}),
          }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'filter' && (
        <FilterSheet
          view={view}
          matchCount={matchCount}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.md},
  row: {flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm},
  sortChip: {flexShrink: 1},
});
