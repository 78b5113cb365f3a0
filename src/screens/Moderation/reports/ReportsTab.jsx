import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {SingleChoiceField} from '../../../components/ChoiceFields';
import {spacing} from '../../../theme';
import HiddenPosts from './HiddenPosts';
import ReportQueue from './ReportQueue';

const LIST_OPTIONS = [
  ['open', 'Open reports'],
  ['hidden', 'Hidden posts'],
];

export default function ReportsTab() {
  const [listName, setListName] = useState('open');
  return (
    <>
      <View style={styles.filters}>
        <SingleChoiceField
          label="Show"
          isLabelHidden
          options={LIST_OPTIONS}
          value={listName}
          onChange={setListName}
        />
      </View>
      {listName === 'open' ? <ReportQueue /> : <HiddenPosts />}
    </>
  );
}

const styles = StyleSheet.create({
  filters: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.md},
});
