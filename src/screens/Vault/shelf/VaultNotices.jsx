import {useNavigation} from '@react-navigation/native';
import {READ_ONLY_MESSAGE} from '@spritzfolk/rules/bottles';
import {useSelector} from 'react-redux';

import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import {formatQuantity} from '../../../format';
import {
  selectOwnedBottles,
  selectRejectedEntries,
} from '../../../store/vault/selectors';

export default function VaultNotices() {
  const navigation = useNavigation();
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
