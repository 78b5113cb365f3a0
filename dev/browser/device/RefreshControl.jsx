import {useRef} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

const PULL_DISTANCE = 200;
const GESTURE_GAP_MS = 300;

/** Stands in for the pull gesture: scrolling up from the top refreshes. */
export default function RefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  style,
  children,
}) {
  const gesture = useRef({lastEventAt: 0});

  function handleWheel({currentTarget, deltaY, timeStamp}) {
    if (timeStamp - gesture.current.lastEventAt > GESTURE_GAP_MS) {
      gesture.current = {
        isPull: currentTarget.lastChild.scrollTop === 0,
        distance: 0,
      };
    }
    gesture.current.lastEventAt = timeStamp;
    gesture.current.distance -= deltaY;
    if (gesture.current.isPull && gesture.current.distance >= PULL_DISTANCE) {
      gesture.current.isPull = false;
      onRefresh();
    }
  }

  return (
    <View onWheel={handleWheel} style={style}>
      {refreshing && (
        <ActivityIndicator
          aria-label="Refreshing"
          color={tintColor}
          style={styles.spinner}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {padding: 12},
});
