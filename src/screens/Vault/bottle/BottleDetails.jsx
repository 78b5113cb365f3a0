import {useNavigation} from '@react-navigation/native';
import {READ_ONLY_MESSAGE} from '@spritzfolk/rules/bottles';
import {StyleSheet, View} from 'react-native';

import Button from '../../../components/Button';
import {formatScentList} from '../../../components/fragrance/captions';
import {useOpenFragrance} from '../../../components/fragrance/useOpenFragrance';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import {spacing} from '../../../theme';
import {describeLastWear} from '../captions';
import BottleAnalytics from './BottleAnalytics';
import BottleSummary from './BottleSummary';

function describePrivateFragrance({isSuggested, retailPricePerMl, accords}) {
  return [
    isSuggested
      ? 'A private fragrance, suggested for the library.'
      : 'A private fragrance.',
    retailPricePerMl === null &&
      'With no retail price, it’s left out of your total.',
    accords.length === 0 && 'With no accords, it’s left out of your Scent DNA.',
  ]
    .filter(Boolean)
    .join(' ');
}

function FragranceLink({fragrance}) {
  const navigation = useNavigation();
  const openFragrance = useOpenFragrance();
  if (fragrance.isPrivate) {
    return (
      <Notice message={describePrivateFragrance(fragrance)}>
        <Button
          label="Edit fragrance"
          variant="secondary"
          isCompact
          onPress={() =>
            navigation.navigate('PrivateFragrance', {fragranceId: fragrance.id})
          }
        />
      </Notice>
    );
  }
  return (
    <ListRow
      label="About this fragrance"
      description={formatScentList(fragrance.accords)}
      onPress={() => openFragrance(fragrance)}
      style={styles.flushRow}
    />
  );
}

/** Everything above the rows of the wear log. */
export default function BottleDetails({bottle, today}) {
  const navigation = useNavigation();
  const hasWearLog = bottle.status !== 'wishlist' || bottle.wears.length > 0;
  const openWearEditor = () =>
    navigation.navigate('WearEditor', {bottleId: bottle.id});
  return (
    <View style={styles.details}>
      <BottleSummary bottle={bottle} />
      {bottle.isReadOnly && (
        <Notice
          icon="lock-outline"
          message={`${READ_ONLY_MESSAGE} You can still export this one, mark it gone or delete it.`}
        />
      )}
      <FragranceLink fragrance={bottle.fragrance} />
      {bottle.notes.trim() !== '' && (
        <Section title="Your notes">
          <Text selectable>{bottle.notes.trim()}</Text>
        </Section>
      )}
      {hasWearLog && (
        <>
          <BottleAnalytics bottle={bottle} today={today} />
          <Section
            title="Wear log"
            subtitle={describeLastWear(bottle, today)}
            actionLabel="Add a day"
            onAction={bottle.isReadOnly ? null : openWearEditor}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: spacing.section,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  flushRow: {marginVertical: -spacing.sm, paddingHorizontal: 0},
});
