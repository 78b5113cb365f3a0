import {createContext, useContext} from 'react';

export const PostOverlayContext = createContext(null);

/** Returns `openOverlay(name, props)`. PostOverlayProvider lists the names. */
export function usePostOverlay() {
  return useContext(PostOverlayContext);
}
