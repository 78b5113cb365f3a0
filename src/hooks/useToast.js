import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {toastShown} from '../store/toast/slice';

/** Returns `showToast(message, button?)`. See `toastShown` for `button`. */
export function useToast() {
  const dispatch = useDispatch();
  return useCallback(
    (message, button) => {
      dispatch(toastShown({message, button}));
    },
    [dispatch],
  );
}
