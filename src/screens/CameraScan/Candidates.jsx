import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';

import FragranceCard from '../../components/fragrance/FragranceCard';
import Text from '../../components/Text';
import {colors, radii, spacing} from '../../theme';

function describeScan({candidates, isNameRead}) {
  if (!isNameRead) {
    return {
      title: `Looks like ${candidates[0].house}`,
      message: 'We couldn’t match the name. Tap yours if it’s here.',
    };
  }
  return {
    title: candidates.length === 1 ? 'Is this yours?' : 'Which one is yours?',
    message: 'Tap it to confirm and add your bottle.',
  };
}

export default function Candidates({photo, scan, isConfirming, onConfirm}) {
  const {title, message} = describeScan(scan);
  return (
    <>
      <View style={styles.header}>
        <Image source={{uri: photo.uri}} aria-hidden style={styles.photo} />
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="detail" color="textSecondary">
            {message}
          </Text>
        </View>
        <ActivityIndicator
          animating={isConfirming}
          color={colors.primary}
          aria-hidden
        />
      </View>
      <View style={styles.grid}>
        {scan.candidates.map((fragrance, index) => (
          <FragranceCard
            key={fragrance.id}
            fragrance={fragrance}
            flagLabel={scan.isNameRead && index === 0 ? 'Best match' : null}
            onPress={onConfirm}
            style={styles.card}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  photo: {
    width: 56,
    height: 56,
    borderRadius: radii.control,
    backgroundColor: colors.divider,
  },
  texts: {flex: 1},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.section,
  },
  card: {width: '48%'},
});
