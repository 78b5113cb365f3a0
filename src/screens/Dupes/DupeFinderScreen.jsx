import {useState} from 'react';

import FragrancePicker from '../../components/fragrance/FragrancePicker';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import DupeResults from './DupeResults';
import DupeSuggestions from './DupeSuggestions';

export default function DupeFinderScreen({navigation, route}) {
  const fragranceId = route.params?.fragranceId;
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = () => setIsPicking(true);
  const showResults = ({id}) =>
    navigation.push('DupeFinder', {fragranceId: id});

  return (
    <Screen
      title="Dupe Finder"
      actions={
        Boolean(fragranceId) && (
          <IconButton
            icon="magnify"
            label="Choose another fragrance"
            onPress={openPicker}
          />
        )
      }>
      {fragranceId ? (
        <DupeResults fragranceId={fragranceId} onOpenPicker={openPicker} />
      ) : (
        <DupeSuggestions onPick={showResults} onOpenPicker={openPicker} />
      )}
      {isPicking && (
        <FragrancePicker
          onPick={showResults}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
