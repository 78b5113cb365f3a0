import {createSlice} from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {isRestoring: true, account: null, mayBeDeleted: false},
  reducers: {
    /** Payload: `{token, user}`. The token stays out of the store. */
    sessionStarted: (state, {payload}) => ({
      isRestoring: false,
      account: payload.user,
    }),
    /**
     * Payload: `{reason, keepsVault?}`. `reason` is "unauthorized", "signOut" or
     * "deletion", and decides which of the member's data stays on the phone.
     */
    sessionEnded: () => ({isRestoring: false, account: null}),
    accountReceived(state, {payload: account}) {
      if (state.account?.id === account.id) {
        state.account = account;
        state.mayBeDeleted = false;
      }
    },
    deletionRequested(state) {
      state.mayBeDeleted = true;
    },
  },
});

export const {
  accountReceived,
  deletionRequested,
  sessionEnded,
  sessionStarted,
} = sessionSlice.actions;

export const selectAccount = state => state.session.account;
export const selectMayBeDeleted = state => state.session.mayBeDeleted;
export const selectUserId = state => selectAccount(state)?.id;
export const selectIsPro = state => selectAccount(state)?.pro.active ?? false;

export function selectSessionStatus({session: {isRestoring, account}}) {
  if (isRestoring) {
    return 'restoring';
  }
  if (!account) {
    return 'signedOut';
  }
  return account.handle ? 'signedIn' : 'needsProfile';
}

export default sessionSlice.reducer;
