import {createSlice, nanoid} from '@reduxjs/toolkit';

const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    /**
     * Payload: `{message, button?}`. A button is `{label, action}`, which
     * dispatches `action`, or `{label, screen, params}`, which navigates.
     */
    toastShown: {
      prepare: toast => ({payload: {...toast, id: nanoid()}}),
      reducer: (state, {payload}) => payload,
    },
    toastDismissed: (state, {payload: id}) => (state?.id === id ? null : state),
  },
});

export const {toastDismissed, toastShown} = toastSlice.actions;
export const selectToast = state => state.toast;
export default toastSlice.reducer;
