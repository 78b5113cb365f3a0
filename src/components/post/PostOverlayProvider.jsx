import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';

import BlockDialog from '../member/BlockDialog';
import ReportSheet from '../ReportSheet';
import DeletePostDialog from './DeletePostDialog';
import HidePostSheet from './HidePostSheet';
import MediaViewer from './MediaViewer';
import PostMenuSheet from './PostMenuSheet';
import {PostOverlayContext} from './PostOverlayContext';
import RepostSheet from './RepostSheet';

const OVERLAYS = {
  block: BlockDialog,
  delete: DeletePostDialog,
  hide: HidePostSheet,
  menu: PostMenuSheet,
  report: ReportSheet,
  repost: RepostSheet,
  viewer: MediaViewer,
};

/** Holds the sheet or dialog that a card opened, because a recycled card cannot. */
export default function PostOverlayProvider({children}) {
  const [overlay, setOverlay] = useState(null);
  const openOverlay = useCallback(
    (name, props) => setOverlay({Component: OVERLAYS[name], props}),
    [],
  );
  const navigation = useNavigation();

  // A link, a push or the end of the session can change the screen underneath.
  useEffect(
    () => navigation.addListener('state', () => setOverlay(null)),
    [navigation],
  );

  return (
    <PostOverlayContext value={openOverlay}>
      {children}
      {overlay && (
        <overlay.Component
          {...overlay.props}
          onClose={() => setOverlay(null)}
        />
      )}
    </PostOverlayContext>
  );
}
