import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import ConfirmDialog from '../../components/ConfirmDialog';
import ListRow from '../../components/ListRow';
import {selectAccount} from '../../store/session/slice';
import {signOut} from '../../store/session/thunks';

export default function SignOutRow() {
  const dispatch = useDispatch();
  const {email} = useSelector(selectAccount);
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
          message="Drafts on this phone will be removed."
          confirmLabel="Sign out"
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
