import {
  Children,
  cloneElement,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';

const SWIPE_DISTANCE = 60;

/** Stands in for react-native-pager-view. A horizontal drag turns the page. */
export default function Pager({
  ref,
  initialPage = 0,
  onPageSelected,
  style,
  children,
}) {
  const [pageIndex, setPageIndex] = useState(initialPage);
  const dragStartX = useRef(0);

  function setPage(position) {
    if (position >= 0 && position < Children.count(children)) {
      setPageIndex(position);
      onPageSelected({nativeEvent: {position}});
    }
  }
  useImperativeHandle(ref, () => ({setPage}));

  function handlePointerDown(event) {
    dragStartX.current = event.clientX;
  }

  function handlePointerUp(event) {
    const distance = dragStartX.current - event.clientX;
    if (Math.abs(distance) > SWIPE_DISTANCE) {
      setPage(pageIndex + Math.sign(distance));
    }
  }

  return (
    <View
      onPointerDown={handlePointerDown}
      onPointerUp={handlePointerUp}
      style={style}>
      {Children.map(children, (page, index) =>
        cloneElement(page, {
          'aria-hidden': index !== pageIndex,
          style: [
            StyleSheet.absoluteFill,
            index !== pageIndex && styles.hidden,
          ],
        }),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: {visibility: 'hidden'},
});
