import {useNavigation} from '@react-navigation/native';
import {READ_ONLY_MESSAGE} from '@spritzfolk/rules/bottles';
import {useSelector} from 'react-redux';

import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import {
  selectOwnedBottles,
  selectPendingWrites,
  selectRejectedEntries,
  selectVault,
} from '../../../store/vault/selectors';
import {formatQuantity} from '../captions';

// While sync works it is silent, so an ordinary edit moves nothing on screen.
function selectDelayMessage(state) {
  const {syncErrorMessage, checkpoint} = selectVault(state);
  if (!syncErrorMessage) {
    return null;
  }
  const pendingCount = selectPendingWrites(state).length;
  if (pendingCount > 0) {
    return `${formatQuantity(pendingCount, 'change')} saved on this phone, waiting to sync.`;
  }
  return checkpoint.hasPulledAll
    ? null
    : `Bottles you added elsewhere haven’t loaded yet. ${syncErrorMessage}`;
}

export default function SyncNotices() {
  const navigation = useNavigation();
  const delayMessage = useSelector(selectDelayMessage);
  const rejectedCount = useSelector(selectRejectedEntries).length;
  const hasReadOnlyBottles = useSelector(state =>
    selectOwnedBottles(state).some(bottle => bottle.isReadOnly),
  );
  return (
    <>
      {rejectedCount > 0 && (
        <Notice
          isError
          message={`${formatQuantity(rejectedCount, 'change')} couldn’t be saved.`}>
          <Button
            label="Review"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('RejectedChanges')}
          />
        </Notice>
      )}
      {delayMessage && (
        <Notice icon="cloud-upload-outline" message={delayMessage} />
      )}
      {hasReadOnlyBottles && (
        <Notice
          icon="lock-outline"
          message={`${READ_ONLY_MESSAGE} Nothing has been deleted.`}>
          <Button
            label="Renew Pro"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('Paywall', {feature: 'vault'})}
          />
        </Notice>
      )}
    </>
  );
}
