import {useLinkTo} from '@react-navigation/native';
import {APP_LINK_PREFIX} from '@spritzfolk/rules/links';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {usePushMessages} from '../device/push';
import {pushReceived} from '../store/push/saga';

/** Hands each push to the store, and opens the subject of a tapped one. */
export function usePushRouting() {
  const dispatch = useDispatch();
  const linkTo = useLinkTo();
  usePushMessages(
    useCallback(
      message => {
        dispatch(pushReceived(message));
        if (message.isOpened && message.url) {
          linkTo(message.url.replace(APP_LINK_PREFIX, '/'));
        }
      },
      [dispatch, linkTo],
    ),
  );
}
