import {StyleSheet} from 'react-native';

import ListRow from './ListRow';
import Sheet from './Sheet';

/** @param actions `ListRow` props. Falsy entries are skipped. A tap closes the sheet. */
export default function ActionSheet({title, actions, onClose}) {
  return (
    <Sheet title={title} onClose={onClose} contentStyle={styles.content}>
      {actions.filter(Boolean).map(action => (
        <ListRow
          key={action.label}
          accessory={null}
          {...action}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: 0, paddingHorizontal: 0},
});
