import {FlatList, StyleSheet} from 'react-native';

import {spacing} from '../theme';

/** A short horizontal list that mounts its visible cards first. Takes FlatList's props. */
export default function Rail(props) {
  return (
    <FlatList
      horizontal
      initialNumToRender={3}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingHorizontal: spacing.gutter},
});
