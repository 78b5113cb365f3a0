import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import {formatQuantity} from '../../../format';
import {selectIsOnline} from '../../../store/connection/slice';
import {selectPendingWrites, selectVault} from '../../../store/vault/selectors';
import {colors, spacing} from '../../../theme';

function selectStatusMessage(state) {
  const {syncErrorMessage, checkpoint} = selectVault(state);
  const pendingCount = selectPendingWrites(state).length;
  if (!syncErrorMessage) {
    return null;
  }
  if (pendingCount > 0) {
    return `${formatQuantity(pendingCount, 'change')} saved on this phone, waiting to sync.`;
  }
  if (!checkpoint.hasPulledAll) {
    return 'Bottles you added elsewhere haven’t loaded yet.';
  }
  // Offline, the banner already says so.
  return selectIsOnline(state) ? `Couldn’t sync. ${syncErrorMessage}` : null;
}

/** Silent while sync works. It sits under the shelf, so it never moves a card. */
export default function SyncStatusBar() {
  const message = useSelector(selectStatusMessage);
  if (!message) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      <Icon name="cloud-sync-outline" size={18} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.actionTint,
  },
  message: {flexShrink: 1},
});
