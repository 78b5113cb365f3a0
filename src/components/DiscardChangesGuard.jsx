import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import ConfirmDialog from './ConfirmDialog';

/**
 * Asks before the member leaves a form that `hasChanges`.
 * @param isSaved Set it after a save, instead of calling `goBack`: the guard
 *   lifts and then leaves the screen.
 */
export default function DiscardChangesGuard({hasChanges, isSaved}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges && !isSaved, ({data}) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you changed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
