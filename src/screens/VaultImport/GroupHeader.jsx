import {StyleSheet} from 'react-native';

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
  if (!drafts[0].fragrance) {
    return null;
  }
  const isSelected = !drafts.every(draft => draft.isSelected);
  return {
    label: isSelected ? 'Tick all' : 'Untick all',
    getChanges: () => ({isSelected}),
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
      actionLabel={action?.label}
      onAction={action && applyAction}
      hasGutter
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: spacing.section, paddingBottom: spacing.xs},
});
