import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import FragrancePicker from '../../../components/fragrance/FragrancePicker';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import {spacing} from '../../../theme';
import SuggestionList from './SuggestionList';

function LibraryMenu() {
  const navigation = useNavigation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <View style={styles.menu}>
      <ListRow
        label="Edit, merge or retire"
        icon="magnify"
        onPress={() => setIsPicking(true)}
      />
      <ListRow
        label="Add a fragrance"
        icon="plus"
        onPress={() => navigation.push('AddLibraryEntry')}
      />
      <ListRow
        label="Retired entries"
        icon="archive-outline"
        onPress={() => navigation.push('RetiredEntries')}
      />
      <Section title="Members’ suggestions" hasGutter style={styles.heading} />
      {isPicking && (
        <FragrancePicker
          onPick={({id}) =>
            navigation.push('EditLibraryEntry', {fragranceId: id})
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

export default function LibraryTab() {
  return <SuggestionList header={<LibraryMenu />} />;
}

const styles = StyleSheet.create({
  menu: {paddingVertical: spacing.sm},
  heading: {paddingTop: spacing.section},
});
