import {formatFragranceName} from '@spritzfolk/rules/fragrances';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import Chip, {ChipGroup} from '../../components/Chip';
import FragranceTile from '../../components/fragrance/FragranceTile';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {colors, spacing} from '../../theme';
import {describeBottle, describeRow} from './describeDraft';
import {isUndecided} from './drafts';

const TILE_SIZE = 52;

function CandidateChips({draft, onChange}) {
  const {id, row, fragrance, privateFragrance} = draft;
  const isDoubtful = !row.fragrance;
  const renderChip = (option, label) => (
    <Chip
      key={option.id}
      label={label}
      isSelected={option.id === fragrance?.id}
      onPress={() => onChange(id, {fragrance: option, isSelected: true})}
    />
  );
  const getLabel = candidate => {
    const name = formatFragranceName(candidate);
    if (isDoubtful) {
      return row.house ? name : `${candidate.house} ${name}`;
    }
    return candidate.concentration ?? name;
  };
  return (
    <ChipGroup style={styles.chips}>
      {row.candidates.map(candidate =>
        renderChip(candidate, getLabel(candidate)),
      )}
      {isDoubtful && renderChip(privateFragrance, 'Keep as written')}
    </ChipGroup>
  );
}

function DraftTexts({draft, isOverLimit}) {
  const {row, group, fragrance} = draft;
  const isFaulty =
    group === 'unusable' || (row.hasUnreadableCell && !draft.isEdited);
  const isLibraryMatch = fragrance && !fragrance.isPrivate;
  return (
    <View style={styles.texts}>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        Row {row.rowNumber}
        {isLibraryMatch && `: ${describeRow(row)}`}
      </Text>
      <Text variant="label" numberOfLines={2}>
        {isLibraryMatch ? formatFragranceName(fragrance) : describeRow(row)}
      </Text>
      {group !== 'unusable' && (
        <Text variant="caption" color="textSecondary">
          {isLibraryMatch && `${fragrance.house} · `}
          {describeBottle(draft)}
        </Text>
      )}
      {(isFaulty || isUndecided(draft)) && (
        <Text variant="caption" color={isFaulty ? 'danger' : 'text'}>
          {row.problem}
        </Text>
      )}
      {isOverLimit && (
        <Text variant="caption" color="primary">
          Over the free limit
        </Text>
      )}
    </View>
  );
}

function DraftRow({draft, isOverLimit, onChange, onEdit, onSearch}) {
  const {id, row, group, fragrance, privateFragrance, isSelected} = draft;
  if (group === 'unusable') {
    return (
      <View style={[styles.row, styles.summary]}>
        <DraftTexts draft={draft} />
      </View>
    );
  }
  return (
    <View role="group" aria-label={`Row ${row.rowNumber}`} style={styles.row}>
      <View style={styles.summary}>
        <Touchable onPress={() => onEdit(draft)} style={styles.editButton}>
          <FragranceTile
            fragrance={fragrance ?? privateFragrance}
            fillPct={draft.fillPct ?? undefined}
            size={TILE_SIZE}
          />
          <DraftTexts draft={draft} isOverLimit={isOverLimit} />
        </Touchable>
        {fragrance ? (
          <IconButton
            role="checkbox"
            label={`Add ${describeRow(row)}`}
            aria-checked={isSelected}
            icon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isSelected && !isOverLimit ? 'primary' : 'textSecondary'}
            onPress={() => onChange(id, {isSelected: !isSelected})}
          />
        ) : (
          <IconButton
            label={`Search for ${describeRow(row)}`}
            icon="magnify"
            onPress={() => onSearch(draft)}
          />
        )}
      </View>
      {row.candidates.length > 0 && (group !== 'duplicate' || isSelected) && (
        <CandidateChips draft={draft} onChange={onChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  summary: {flexDirection: 'row', alignItems: 'center'},
  editButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1, gap: 2},
  chips: {paddingRight: spacing.sm},
});

export default memo(DraftRow);
