import {StyleSheet} from 'react-native';

import Button from '../../components/Button';
import Section from '../../components/Section';
import {spacing} from '../../theme';
import {isUndecided} from './drafts';

function findBulkAction(drafts) {
  if (drafts.some(isUndecided)) {
    return {
      label: 'Keep all as written',
      getChanges: draft =>
        isUndecided(draft) && {
          fragrance: draft.privateFragrance,
          isSelected: true,
        },
    };
  }
  const selectableDrafts = drafts.filter(draft => draft.fragrance);
  if (selectableDrafts.length < 2) {
    return null;
  }
  const isSelected = !selectableDrafts.every(draft => draft.isSelected);
  return {
    label: isSelected ? 'Tick all' : 'Untick all',
    getChanges: draft => draft.fragrance && {isSelected},
  };
}

export default function GroupHeader({header, onUpdateDrafts}) {
  const {id, title, description, drafts} = header;
  const action = findBulkAction(drafts);
  const applyAction = () =>
    onUpdateDrafts(draft => draft.group === id && action.getChanges(draft));
  return (
    <Section
      title={`${title} (${drafts.length})`}
      subtitle={description}
      style={styles.header}>
      {action && (
        <Button
          label={action.label}
          aria-label={`${action.label}: ${title}`}
          variant="text"
          isCompact
          onPress={applyAction}
          style={styles.action}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 0,
    paddingTop: spacing.section,
    paddingHorizontal: spacing.gutter,
  },
  action: {alignSelf: 'flex-start', paddingHorizontal: 0},
});
