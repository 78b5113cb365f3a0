import {createSlice} from '@reduxjs/toolkit';
import {v4 as generateUuid} from 'uuid';

/**
 * An attachment is `{asset, altText}`. `mediaIdsByUri` lists finished uploads,
 * and `sentBodies` the JSON of each request sent under the draft's `clientId`.
 */
const EMPTY_DRAFT = {
  text: '',
  isSotd: false,
  attachments: [],
  fragrances: [],
  mediaIdsByUri: {},
  sentBodies: [],
};

/** There is one draft for a new post, and one per reply or quote. */
export function getDraftKey({replyToId, quoteOfId}) {
  if (replyToId) {
    return `reply/${replyToId}`;
  }
  return quoteOfId ? `quote/${quoteOfId}` : 'post';
}

const draftsSlice = createSlice({
  name: 'drafts',
  // A submission is `{progress}` while it runs and `{errorMessage}` if it failed.
  initialState: {drafts: {}, submissions: {}, focusedKey: null},
  reducers: {
    draftsRestored(state, {payload: drafts}) {
      state.drafts = {...drafts, ...state.drafts};
    },
    draftChanged: {
      prepare: (draftKey, changes) => ({
        payload: {draftKey, changes, clientId: generateUuid()},
      }),
      reducer(state, {payload: {draftKey, changes, clientId}}) {
        const draft = state.drafts[draftKey] ?? {...EMPTY_DRAFT, clientId};
        state.drafts[draftKey] = {...draft, ...changes};
      },
    },
    draftDiscarded(state, {payload: draftKey}) {
      delete state.drafts[draftKey];
      delete state.submissions[draftKey];
    },
    draftFocused(state, {payload: draftKey}) {
      state.focusedKey = draftKey;
    },
    draftBlurred(state) {
      state.focusedKey = null;
    },
    assetUploaded(state, {payload: {draftKey, uri, mediaId}}) {
      state.drafts[draftKey].mediaIdsByUri[uri] = mediaId;
    },
    /** Payload: `{draftKey, replyToId?, quoteOfId?}`. */
    submissionRequested(state, {payload: {draftKey}}) {
      state.submissions[draftKey] = {progress: 0};
    },
    submissionProgressed(state, {payload: {draftKey, progress}}) {
      state.submissions[draftKey] = {progress};
    },
    submissionFailed(state, {payload: {draftKey, errorMessage}}) {
      state.submissions[draftKey] = {errorMessage};
    },
    /** Payload: `{draftKey, post, syncedAt}`. */
    postPublished(state, {payload: {draftKey}}) {
      delete state.drafts[draftKey];
      delete state.submissions[draftKey];
    },
  },
});

export const {
  assetUploaded,
  draftBlurred,
  draftChanged,
  draftDiscarded,
  draftFocused,
  draftsRestored,
  postPublished,
  submissionFailed,
  submissionProgressed,
  submissionRequested,
} = draftsSlice.actions;

export const selectDrafts = state => state.drafts.drafts;
export const selectDraft = (state, draftKey) =>
  selectDrafts(state)[draftKey] ?? EMPTY_DRAFT;
export const selectSubmission = (state, draftKey) =>
  state.drafts.submissions[draftKey];
export const selectIsSubmitting = (state, draftKey) =>
  selectSubmission(state, draftKey)?.progress !== undefined;
export const selectFocusedDraftKey = state => state.drafts.focusedKey;

export default draftsSlice.reducer;
