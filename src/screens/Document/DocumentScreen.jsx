import {DOCUMENT_TITLES} from '@spritzfolk/rules/documents';
import {Linking, StyleSheet, View} from 'react-native';

import Button from '../../components/Button';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Skeleton, {SkeletonBlock} from '../../components/skeleton/Skeleton';
import Text from '../../components/Text';
import {useToast} from '../../hooks/useToast';
import {useGetDocumentQuery} from '../../queries/documents';
import {spacing} from '../../theme';

function DocumentSkeleton() {
  return (
    <Skeleton count={4}>
      <View style={styles.skeletonSection}>
        <SkeletonBlock width="50%" height={18} />
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </View>
    </Skeleton>
  );
}

function DocumentSection({heading, paragraphs = [], bullets = []}) {
  return (
    <Section title={heading} style={styles.section}>
      {paragraphs.map(paragraph => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
      {bullets.map(bullet => (
        <View key={bullet} style={styles.bullet}>
          <Text variant="bodyBold" color="primary" aria-hidden>
            •
          </Text>
          <Text selectable style={styles.bulletText}>
            {bullet}
          </Text>
        </View>
      ))}
    </Section>
  );
}

function DocumentBody({summary, sections, contactEmail}) {
  const showToast = useToast();
  const openMailApp = () =>
    Linking.openURL(`mailto:${contactEmail}`).catch(() =>
      showToast(`Couldn’t open a mail app. Our address is ${contactEmail}.`),
    );

  return (
    <>
      <Text color="textSecondary" selectable>
        {summary}
      </Text>
      {sections.map(section => (
        <DocumentSection key={section.heading} {...section} />
      ))}
      <Button
        label="Write to us"
        icon="email-outline"
        variant="secondary"
        onPress={openMailApp}
      />
    </>
  );
}

/** Params: `{slug}`, a key of `DOCUMENT_TITLES`. */
export default function DocumentScreen({route}) {
  const {slug} = route.params;
  const query = useGetDocumentQuery(slug);
  return (
    <Screen title={DOCUMENT_TITLES[slug]} isScrollable>
      <QueryBoundary query={query} skeleton={<DocumentSkeleton />}>
        {document => <DocumentBody {...document} />}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  bullet: {flexDirection: 'row', gap: spacing.sm},
  bulletText: {flex: 1},
  skeletonSection: {gap: spacing.md, paddingBottom: spacing.xl},
});
