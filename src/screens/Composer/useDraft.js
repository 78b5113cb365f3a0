import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {prefillDraft} from '../../store/drafts/prefill';
import {
  draftBlurred,
  draftChanged,
  draftDiscarded,
  draftFocused,
  getDraftKey,
  selectDraft,
  selectIsSubmitting,
  selectSubmission,
  submissionRequested,
} from '../../store/drafts/slice';

/**
 * @param params The route's params. `fragrance`, `isSotd` and `tag` prefill the draft.
 * @param onPublished Called once the draft has become a post and the screen is focused.
 */
export function useDraft(
  {replyToId, quoteOfId, fragrance, isSotd, tag},
  onPublished,
) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const draftKey = getDraftKey({replyToId, quoteOfId});
  const draft = useSelector(state => selectDraft(state, draftKey));
  const submission = useSelector(state => selectSubmission(state, draftKey));
  const isSubmitting = useSelector(state =>
    selectIsSubmitting(state, draftKey),
  );

  useEffect(() => {
    if (fragrance || isSotd || tag) {
      const revertPrefill = dispatch(
        prefillDraft(draftKey, {fragrance, isSotd, tag}),
      );
      return revertPrefill;
    }
  }, [dispatch, draftKey, fragrance, isSotd, tag]);

  useEffect(() => {
    if (isFocused) {
      dispatch(draftFocused(draftKey));
      return () => dispatch(draftBlurred());
    }
  }, [dispatch, draftKey, isFocused]);

  const wasSubmittingRef = useRef(false);
  const handlePublished = useEffectEvent(onPublished);
  useEffect(() => {
    if (!isFocused) {
      return;
    }
    if (wasSubmittingRef.current && !submission) {
      handlePublished();
    }
    wasSubmittingRef.current = isSubmitting;
  }, [submission, isSubmitting, isFocused]);

  return {
    draft,
    submission,
    isSubmitting,
    updateDraft: changes => dispatch(draftChanged(draftKey, changes)),
    discardDraft: () => dispatch(draftDiscarded(draftKey)),
    submitDraft: () =>
      dispatch(submissionRequested({draftKey, replyToId, quoteOfId})),
  };
}
