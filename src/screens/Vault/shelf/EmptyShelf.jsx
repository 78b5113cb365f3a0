import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import {selectBottles} from '../../../store/vault/selectors';
import {countFilters, filterBottles, NO_FILTERS, SHELVES} from './shelfView';

const EMPTY_STATES = {
  owned: {
    icon: 'bottle-tonic-outline',
    title: 'Your shelf is empty',
    message:
      'Scan a label or search for your first bottle. Already keep a list? Bring it in.',
  },
  wishlist: {
    icon: 'star-outline',
    title: 'Nothing on your wishlist',
    message:
      'Keep track of what you’d like next. It takes no space on your shelf.',
  },
  gone: {
    icon: 'archive-outline',
    title: 'Nothing gone yet',
    message:
      'Mark a bottle finished, sold or given away, and its wears are kept here.',
  },
};

function NoMatches({view, onChange}) {
  const bottles = useSelector(selectBottles);
  const shelvesWithMatches = SHELVES.filter(
    ({key}) => filterBottles(bottles, {...view, shelfKey: key}).length > 0,
  );
  return (
    <EmptyState
      icon="magnify"
      title="No bottles match"
      message="Search by house, name, accord, note or your own notes.">
      {shelvesWithMatches.map(({key, label}) => (
        <Button
          key={key}
          label={`See matches in ${label}`}
          variant="secondary"
          onPress={() => onChange({shelfKey: key})}
        />
      ))}
      {countFilters(view) > 0 && (
        <Button
          label="Clear filters"
          variant="secondary"
          onPress={() => onChange(NO_FILTERS)}
        />
      )}
    </EmptyState>
  );
}

export default function EmptyShelf({view, onChange}) {
  const navigation = useNavigation();
  if (view.searchText.trim() || countFilters(view) > 0) {
    return <NoMatches view={view} onChange={onChange} />;
  }
  return (
    <EmptyState {...EMPTY_STATES[view.shelfKey]}>
      {view.shelfKey === 'owned' && (
        <Button
          label="Import a spreadsheet"
          variant="secondary"
          onPress={() => navigation.navigate('VaultImport')}
        />
      )}
    </EmptyState>
  );
}
