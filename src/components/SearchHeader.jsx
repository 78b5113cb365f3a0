import {StyleSheet, TextInput} from 'react-native';

import {colors, maxFontScales, MIN_TOUCH_SIZE, textStyles} from '../theme';
import IconButton from './IconButton';
import ScreenHeader from './ScreenHeader';

const MAX_SEARCH_LENGTH = 200;

export default function SearchHeader({
  placeholder,
  text,
  onChangeText,
  onBack,
}) {
  return (
    <ScreenHeader
      onBack={onBack}
      actions={
        text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={20}
            color="textSecondary"
            onPress={() => onChangeText('')}
          />
        )
      }>
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={maxFontScales.bar}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: textStyles.body.fontFamily,
    fontSize: 16,
    color: colors.text,
  },
});
