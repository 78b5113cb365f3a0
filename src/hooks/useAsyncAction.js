import {useRef, useState} from 'react';

import {useToast} from './useToast';

/**
 * Runs `action` at most once at a time. A failure goes to `onError`, or else
 * to a toast.
 */
export function useAsyncAction(action, onError) {
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state update renders.
  const isPendingRef = useRef(false);

  async function runAction(...args) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    try {
      const result = action(...args);
      if (result?.then) {
        setIsPending(true);
        await result;
      }
    } catch (error) {
      if (onError) {
        onError(error);
      } else {
        showToast(error.message);
      }
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
