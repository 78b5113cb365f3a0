import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';
import ChoiceChips from '../ChoiceChips';
import HiddenPosts from './HiddenPosts';
import ReportQueue from './ReportQueue';

const LIST_OPTIONS = [
  {value: 'open', label: 'Open reports'},
  {value: 'hidden', label: 'Hidden posts'},
];

export default function ReportsTab() {
  const [listName, setListName] = useState('open');
  return (
    <>
      <ChoiceChips
        label="Show"
        options={LIST_OPTIONS}
        value={listName}
        onChange={setListName}
        style={styles.filters}
      />
      {listName === 'open' ? <ReportQueue /> : <HiddenPosts />}
    </>
  );
}

const styles = StyleSheet.create({
  filters: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.md},
});
