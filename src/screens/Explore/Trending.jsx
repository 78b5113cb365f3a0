import {useNavigation} from '@react-navigation/native';
import {formatTag} from '@spritzfolk/rules/tags';
import {StyleSheet} from 'react-native';

import Chip, {ChipGroup} from '../../components/Chip';
import FragranceRail from '../../components/fragrance/FragranceRail';
import Section from '../../components/Section';
import {formatCount, pluralize} from '../../format';
import {spacing} from '../../theme';

const MAX_TAGS = 10;

export function TrendingTags({trends}) {
  const navigation = useNavigation();
  if (!trends?.length) {
    return null;
  }
  return (
    <Section
      title="Trending tags"
      subtitle="By collectors posting in the last 24 hours"
      hasGutter>
      <ChipGroup style={styles.tags}>
        {trends.slice(0, MAX_TAGS).map(({tag, score}) => (
          <Chip
            key={tag}
            label={`${formatTag(tag)} · ${formatCount(score)}`}
            onPress={() => navigation.push('Tag', {tag})}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

export function TrendingFragrances({trends}) {
  if (!trends?.length) {
    return null;
  }
  function describeScore(fragrance, index) {
    const {score} = trends[index];
    return `${formatCount(score)} ${pluralize(score, 'collector')} in 24 hours`;
  }
  return (
    <Section title="Trending fragrances" hasGutter>
      <FragranceRail
        fragrances={trends.map(trend => trend.fragrance)}
        getCaption={describeScore}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  tags: {paddingHorizontal: spacing.gutter},
});
