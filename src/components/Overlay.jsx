import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';

import {radii, spacing} from '../theme';
import {useIsOverlayCovered} from './OverlayHost';

function OpenOverlay({placement, onClose, children}) {
  const isCovered = useIsOverlayCovered();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View collapsable={false} aria-hidden={isCovered} style={styles.layer}>
        <Modal
          visible
          onDismiss={() => onClose()}
          overlayAccessibilityLabel="Dismiss"
          style={[styles.modal, placement === 'bottom' && styles.bottom]}
          contentContainerStyle={surfaceStyles[placement]}>
          {children}
        </Modal>
      </View>
    </Portal>
  );
}

/**
 * The base of sheets, dialogs and viewers. A tap on the scrim, Android's back
 * button and VoiceOver's escape gesture call `onClose`.
 * @param {'center' | 'bottom' | 'fill'} placement
 */
export default function Overlay(props) {
  // A link or a notification can push a screen over the one that opened it.
  return useIsFocused() ? <OpenOverlay {...props} /> : null;
}

const styles = StyleSheet.create({
  layer: {flex: 1},
  modal: {marginTop: 0, marginBottom: 0},
  bottom: {justifyContent: 'flex-end'},
});

const surfaceStyles = StyleSheet.create({
  center: {marginHorizontal: spacing.section, borderRadius: radii.sheet},
  bottom: {borderRadius: radii.sheet},
  // On iOS, Paper's Surface stretches its inner view for `height` but not `flex`.
  fill: {height: '100%'},
});
