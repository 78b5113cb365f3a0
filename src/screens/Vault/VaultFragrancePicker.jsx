import {foldText} from '@spritzfolk/rules/text';
import {useSelector} from 'react-redux';

import FragrancePicker from '../../components/fragrance/FragrancePicker';
import FragranceRow from '../../components/fragrance/FragranceRow';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import {selectIsOnline} from '../../store/connection/slice';
import {
  selectPrivateFragrances,
  selectVault,
} from '../../store/vault/selectors';

const MAX_LOCAL_MATCHES = 2;
const PRIVATE_LABEL = (
  <Text variant="eyebrow" color="primary">
    Private
  </Text>
);

function findMatches(fragrances, searchText) {
  const words = foldText(searchText).split(/\s+/);
  const isMatch = ({house, name}) => {
    const title = foldText(`${house} ${name}`);
    return words.every(word => title.includes(word));
  };
  return searchText
    ? fragrances.filter(isMatch).slice(0, MAX_LOCAL_MATCHES)
    : [];
}

/**
 * The library search, with the member's private fragrances under its results.
 * Offline, the library fragrances that the Vault has stored are there too.
 * @param onCreate Called with the search text, to add a private fragrance.
 */
export default function VaultFragrancePicker({onPick, onCreate, onClose}) {
  const privateFragrances = useSelector(selectPrivateFragrances);
  const storedFragrances = useSelector(state => selectVault(state).fragrances);
  const isOnline = useSelector(selectIsOnline);
  const localFragrances = isOnline
    ? privateFragrances
    : [...privateFragrances, ...Object.values(storedFragrances)];

  function renderFooter(searchText) {
    return (
      <>
        {findMatches(localFragrances, searchText).map(fragrance => (
          <FragranceRow
            key={fragrance.id}
            fragrance={fragrance}
            accessory={fragrance.isPrivate && PRIVATE_LABEL}
            onPress={() => {
              onClose();
              onPick(fragrance);
            }}
          />
        ))}
        {onCreate && (
          <ListRow
            icon="pencil-plus-outline"
            label="Add it yourself"
            description="For one that isn’t listed. Works offline."
            onPress={() => {
              onClose();
              onCreate(searchText);
            }}
          />
        )}
      </>
    );
  }

  return (
    <FragrancePicker
      renderFooter={renderFooter}
      onPick={onPick}
      onClose={onClose}
    />
  );
}
