import {useEffect, useRef} from 'react';
import {Keyboard, ScrollView, TextInput} from 'react-native';

// Keeps the input's label in view.
const INPUT_TOP_MARGIN = 40;

/** The keyboard shortens a tall sheet, and iOS then leaves its focused input hidden. */
export default function SheetScrollView(props) {
  const scrollRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollRef.current;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollView.getInnerViewRef(),
        (left, top) => scrollView.scrollTo({y: top - INPUT_TOP_MARGIN}),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      {...props}
    />
  );
}
