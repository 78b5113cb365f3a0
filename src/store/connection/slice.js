import {createAction, createSlice} from '@reduxjs/toolkit';

export const appForegrounded = createAction('connection/appForegrounded');

const connectionSlice = createSlice({
  name: 'connection',
  initialState: {isOnline: true},
  reducers: {
    connectionLost: () => ({isOnline: false}),
    connectionRestored: () => ({isOnline: true}),
  },
});

export const {connectionLost, connectionRestored} = connectionSlice.actions;
export const selectIsOnline = state => state.connection.isOnline;
export default connectionSlice.reducer;
