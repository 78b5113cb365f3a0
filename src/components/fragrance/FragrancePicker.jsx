import {StyleSheet, View} from 'react-native';

import {useSearchText} from '../../hooks/useSearchText';
import {colors} from '../../theme';
import FullScreenOverlay from '../FullScreenOverlay';
import OfflineBanner from '../OfflineBanner';
import SearchHeader from '../SearchHeader';
import {BarFontScale} from '../Text';
import FragranceSearchResults from './FragranceSearchResults';

// The text is state of this component, inside the portal: a portal passes props
// on one render late, which makes a controlled input drop characters.
function PickerContent({initialText, renderFooter, onPick, onClose}) {
  const {text, setText, searchText} = useSearchText(initialText);

  function handlePick(fragrance) {
    onClose();
    onPick(fragrance);
  }

  return (
    <>
      <SearchHeader
        placeholder="Search by name or house"
        text={text}
        onChangeText={setText}
        onBack={onClose}
      />
      <OfflineBanner />
      <FragranceSearchResults searchText={searchText} onPress={handlePick} />
      {renderFooter && (
        <View style={styles.footer}>
          <BarFontScale>{renderFooter(searchText)}</BarFontScale>
        </View>
      )}
    </>
  );
}

/**
 * The library search of the Composer, the Vault and the Dupe Finder. Mount it
 * to open it. A choice calls `onClose`, then `onPick(fragrance)`.
 * @param renderFooter `searchText => element`, fixed under the results in every state.
 */
export default function FragrancePicker(props) {
  return (
    <FullScreenOverlay label="Choose a fragrance" onClose={props.onClose}>
      <PickerContent {...props} />
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  footer: {borderTopWidth: 1, borderTopColor: colors.divider},
});
