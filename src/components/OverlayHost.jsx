import {createContext, useContext, useEffect, useId, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

import ToastHost from './ToastHost';

const OverlayStackContext = createContext(null);

/** Adds the caller to the open overlays. Returns true while another is above it. */
export function useIsOverlayCovered() {
  const id = useId();
  const [openIds, setOpenIds] = useContext(OverlayStackContext);

  useEffect(() => {
    setOpenIds(ids => [...ids, id]);
    return () => setOpenIds(ids => ids.filter(openId => openId !== id));
  }, [id, setOpenIds]);

  return openIds.slice(0, -1).includes(id);
}

/** Overlays and toasts mount here. Screen readers skip `children` under an overlay. */
export default function OverlayHost({children}) {
  const [openIds, setOpenIds] = useState([]);
  const hasOverlay = openIds.length > 0;
  return (
    <OverlayStackContext value={[openIds, setOpenIds]}>
      <ToastHost hasOverlay={hasOverlay}>
        <Portal.Host>
          {/* If flattened, a change of aria-hidden would reparent the native screens. */}
          <View
            collapsable={false}
            aria-hidden={hasOverlay}
            style={styles.content}>
            {children}
          </View>
        </Portal.Host>
      </ToastHost>
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
