import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectUserId} from '../../store/session/slice';
import {
  selectBottles,
  selectPrivateFragrances,
} from '../../store/vault/selectors';
import {createDrafts} from './drafts';

export function useDrafts(previewRows) {
  const memberId = useSelector(selectUserId);
  const bottles = useSelector(selectBottles);
  const privateFragrances = useSelector(selectPrivateFragrances);
  const [initialDrafts] = useState(() =>
    createDrafts(previewRows, {memberId, bottles, privateFragrances}),
  );
  const [drafts, setDrafts] = useState(initialDrafts);

  /** `getChanges(draft)` returns the fields to change, or false for none. */
  const updateDrafts = useCallback(getChanges => {
    setDrafts(current =>
      current.map(draft => {
        const changes = getChanges(draft);
        return changes ? {...draft, ...changes} : draft;
      }),
    );
  }, []);

  const updateDraft = useCallback(
    (id, changes) => updateDrafts(draft => draft.id === id && changes),
    [updateDrafts],
  );

  return {
    drafts,
    hasChanges: drafts !== initialDrafts,
    updateDraft,
    updateDrafts,
  };
}
