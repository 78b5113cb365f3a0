import {MAX_POST_FRAGRANCES} from '@spritzfolk/rules/posts';
import {appendTag} from '@spritzfolk/rules/tags';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {
  draftChanged,
  draftDiscarded,
  getDraftKey,
  selectDraft,
  selectSubmission,
  submissionRequested,
} from '../../store/drafts/slice';

export function addFragrance(fragrances, fragrance) {
  const isNew = fragrance && !fragrances.some(({id}) => id === fragrance.id);
  return isNew
    ? [...fragrances, fragrance].slice(0, MAX_POST_FRAGRANCES)
    : fragrances;
}

/**
 * @param params The route's params. `fragrance`, `isSotd` and `tag` are added to the saved draft.
 * @param onPublished Called once the draft has become a post.
 */
export function useDraft(
  {replyToId, quoteOfId, fragrance, isSotd, tag},
  onPublished,
) {
  const dispatch = useDispatch();
  const draftKey = getDraftKey({replyToId, quoteOfId});
  const draft = useSelector(state => selectDraft(state, draftKey));
  const submission = useSelector(state => selectSubmission(state, draftKey));
  const isSubmitting = submission?.progress !== undefined;
  const updateDraft = changes => dispatch(draftChanged(draftKey, changes));

  const applyParams = useEffectEvent(() =>
    updateDraft({
      text: tag ? `${appendTag(draft.text.trimEnd(), tag)} ` : draft.text,
      isSotd: isSotd || draft.isSotd,
      fragrances: addFragrance(draft.fragrances, fragrance),
    }),
  );
  useEffect(() => {
    if (fragrance || isSotd || tag) {
      applyParams();
    }
  }, [fragrance, isSotd, tag]);

  const wasSubmittingRef = useRef(false);
  const handlePublished = useEffectEvent(onPublished);
  useEffect(() => {
    if (wasSubmittingRef.current && !submission) {
      handlePublished();
    }
    wasSubmittingRef.current = isSubmitting;
  }, [submission, isSubmitting]);

  return {
    draft,
    submission,
    isSubmitting,
    updateDraft,
    discardDraft: () => dispatch(draftDiscarded(draftKey)),
    submitDraft: () =>
      dispatch(submissionRequested({draftKey, replyToId, quoteOfId})),
  };
}
