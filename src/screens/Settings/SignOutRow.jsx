import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import ConfirmDialog from '../../components/ConfirmDialog';
import ListRow from '../../components/ListRow';
import {pluralize} from '../../format';
import {selectAccount} from '../../store/session/slice';
import {signOut} from '../../store/session/thunks';
import {selectUnsyncedCount} from '../../store/vault/selectors';

function describeSignOut(unsyncedCount) {
  if (unsyncedCount === 0) {
    return 'Your drafts stay on this phone for when you next sign in.';
  }
  const subject = pluralize(unsyncedCount, 'change hasn’t', 'changes haven’t');
  return `${unsyncedCount} Vault ${subject} synced yet. Your changes and drafts stay on this phone, and sync when you next sign in here.`;
}

export default function SignOutRow() {
  const dispatch = useDispatch();
  const {email} = useSelector(selectAccount);
  const unsyncedCount = useSelector(selectUnsyncedCount);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        label="Sign out"
        description={email}
        icon="logout"
        accessory={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Sign out?"
          message={describeSignOut(unsyncedCount)}
          confirmLabel="Sign out"
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
