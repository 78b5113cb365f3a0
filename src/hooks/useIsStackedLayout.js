import {useWindowDimensions} from 'react-native';

const MIN_ROW_LAYOUT_WIDTH = 240;

/** True when the font scale leaves too little width for text in columns. */
export function useIsStackedLayout() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
