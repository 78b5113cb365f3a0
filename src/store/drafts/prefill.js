import {MAX_POST_FRAGRANCES} from '@spritzfolk/rules/posts';
import {appendTag} from '@spritzfolk/rules/tags';

import {draftChanged, selectDraft, selectIsSubmitting} from './slice';

export function addFragrance(fragrances, fragrance) {
  const isNew = fragrance && !fragrances.some(({id}) => id === fragrance.id);
  return isNew
    ? [...fragrances, fragrance].slice(0, MAX_POST_FRAGRANCES)
    : fragrances;
}

/**
 * Adds `fragrance`, `isSotd` and `tag` to a draft, unless it is being submitted.
 * The thunk returns a function that reverts this if the draft is still unedited.
 */
export function prefillDraft(draftKey, {fragrance, isSotd, tag}) {
  return (dispatch, getState) => {
    const getDraft = () => selectDraft(getState(), draftKey);

    function updateUnlessSubmitting(changes) {
      if (!selectIsSubmitting(getState(), draftKey)) {
        dispatch(draftChanged(draftKey, changes));
      }
    }

    const savedDraft = getDraft();
    const {text, fragrances} = savedDraft;
    updateUnlessSubmitting({
      text: tag ? `${appendTag(text.trimEnd(), tag)} ` : text,
      isSotd: isSotd || savedDraft.isSotd,
      fragrances: addFragrance(fragrances, fragrance),
    });
    const prefilledDraft = getDraft();

    return () => {
      if (getDraft() === prefilledDraft) {
        updateUnlessSubmitting(savedDraft);
      }
    };
  };
}
