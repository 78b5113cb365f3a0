import {useCallback, useMemo, useRef} from 'react';
import {Linking} from 'react-native';

import {linking} from './screens';

// React Navigation's default drops the URL if a cold start delays it by 150 ms.
function getInitialURL() {
  return Linking.getInitialURL();
}

/** NavigationContainer's `linking`. A link received before sign-in opens after it. */
export function useLinkingOptions(isSignedIn) {
  const deferredUrlRef = useRef(null);

  // The container subscribes again whenever this function changes.
  const subscribe = useCallback(
    openUrl => {
      function handleUrl({url}) {
        deferredUrlRef.current = isSignedIn ? null : url;
        if (isSignedIn) {
          openUrl(url);
        }
      }
      if (deferredUrlRef.current) {
        handleUrl({url: deferredUrlRef.current});
      }
      const subscription = Linking.addEventListener('url', handleUrl);
      return () => subscription.remove();
    },
    [isSignedIn],
  );

  return useMemo(() => ({...linking, getInitialURL, subscribe}), [subscribe]);
}
