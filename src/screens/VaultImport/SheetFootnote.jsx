import {StyleSheet} from 'react-native';

import Text from '../../components/Text';
import {spacing} from '../../theme';

const MAX_LISTED_ITEMS = 12;

function describeList(label, items) {
  const hiddenCount = items.length - MAX_LISTED_ITEMS;
  const suffix = hiddenCount > 0 ? ` and ${hiddenCount} more` : '';
  return (
    items.length > 0 &&
    `${label}: ${items.slice(0, MAX_LISTED_ITEMS).join(', ')}${suffix}.`
  );
}

/** Names the parts of the sheet that are not imported. */
export default function SheetFootnote({preview}) {
  const lines = [
    describeList('Rows that name no fragrance', preview.skippedRowNumbers),
    describeList('Columns not imported', preview.ignoredColumns),
  ];
  return (
    <Text variant="caption" color="textSecondary" style={styles.footnote}>
      {lines.filter(Boolean).join('\n')}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: {padding: spacing.gutter},
});
