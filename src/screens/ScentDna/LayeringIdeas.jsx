import {findLayeringIdeas} from '@spritzfolk/rules/layering';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import ProTeaser from '../../components/ProTeaser';
import Section from '../../components/Section';
import {selectIsPro} from '../../store/session/slice';
import {spacing} from '../../theme';
import LayeringCard from './LayeringCard';

const COLLAPSED_IDEA_COUNT = 3;

function IdeaList({bottles, weightedFragrances, profile}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const ideas = useMemo(() => {
    const fragrances = weightedFragrances.map(({fragrance}) => fragrance);
    return findLayeringIdeas(fragrances, profile);
  }, [weightedFragrances, profile]);
  const visibleIdeas = isExpanded
    ? ideas
    : ideas.slice(0, COLLAPSED_IDEA_COUNT);

  if (ideas.length === 0) {
    return (
      <Notice message="No pairs yet. A pair needs two bottles that suit your profile and smell different from each other." />
    );
  }
  return (
    <>
      {visibleIdeas.map(idea => (
        <LayeringCard
          key={idea.fragrances.map(({id}) => id).join()}
          idea={idea}
          bottles={bottles}
        />
      ))}
      {visibleIdeas.length < ideas.length && (
        <Button
          label={`Show all ${ideas.length} pairs`}
          variant="secondary"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

export default function LayeringIdeas(props) {
  const isPro = useSelector(selectIsPro);
  return (
    <Section title="Layering ideas" style={styles.section}>
      {isPro ? (
        <IdeaList {...props} />
      ) : (
        <ProTeaser
          feature="layering"
          title="Wear two of your bottles together"
          message="Up to ten pairs from your own shelf, each with the reason it suits you."
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  section: {paddingHorizontal: spacing.gutter},
});
