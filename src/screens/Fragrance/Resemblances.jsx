import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {formatRetailPrice} from '../../components/fragrance/captions';
import FragranceRail from '../../components/fragrance/FragranceRail';
import FragranceRow from '../../components/fragrance/FragranceRow';
import {useOpenFragrance} from '../../components/fragrance/useOpenFragrance';
import Icon from '../../components/Icon';
import ProTeaser from '../../components/ProTeaser';
import Section from '../../components/Section';
import {pluralize} from '../../format';
import {useRetryOnReconnect} from '../../hooks/useRetryOnReconnect';
import {useGetResemblancesQuery} from '../../queries/fragrances';
import {selectIsPro} from '../../store/session/slice';
import {spacing} from '../../theme';

const CHEVRON = <Icon name="chevron-right" color="textSecondary" />;

/** Most fragrances have no recorded resemblance, so there is no skeleton. */
export default function Resemblances({fragrance}) {
  const isPro = useSelector(selectIsPro);
  const query = useGetResemblancesQuery({fragranceId: fragrance.id, isPro});
  const openFragrance = useOpenFragrance();
  useRetryOnReconnect(query);
  if (!query.currentData) {
    return null;
  }

  const {originals, alternatives, lockedCount} = query.currentData;
  return (
    <>
      {originals.length > 0 && (
        <Section title="Known to resemble" hasGutter>
          <View>
            {originals.map(original => (
              <FragranceRow
                key={original.id}
                fragrance={original}
                accessory={CHEVRON}
                onPress={openFragrance}
              />
            ))}
          </View>
        </Section>
      )}
      {alternatives.length > 0 && (
        <Section title="Known alternatives" hasGutter>
          <FragranceRail
            fragrances={alternatives}
            getCaption={alternative => `Est. ${formatRetailPrice(alternative)}`}
          />
        </Section>
      )}
      {lockedCount > 0 && (
        <ProTeaser
          feature="dupes"
          title={`${lockedCount} known ${pluralize(lockedCount, 'alternative')}`}
          message={`See what collectors wear in place of ${fragrance.name}.`}
          style={styles.teaser}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  teaser: {marginHorizontal: spacing.gutter},
});
