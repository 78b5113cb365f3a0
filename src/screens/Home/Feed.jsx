import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PostList from '../../components/post/PostList';
import {
  FOLLOWING_FEED,
  FOR_YOU_FEED,
  useListFeedInfiniteQuery,
} from '../../queries/feeds';
import {selectCachedPostIds} from '../../store/feedCache/slice';

const EMPTY_STATES = {
  [FOR_YOU_FEED]: {
    icon: 'scent',
    title: 'Nothing new in the last three days',
    message: 'Start things off with what you’re wearing today.',
    isPostingFirst: true,
  },
  [FOLLOWING_FEED]: {
    icon: 'account-multiple-plus-outline',
    title: 'Follow collectors to fill this feed',
  },
};

function FeedPrompt({isPostingFirst, ...props}) {
  const navigation = useNavigation();
  const exploreAction = {
    label: 'Go to Explore',
    role: 'link',
    onPress: () => navigation.navigate('Explore'),
  };
  const postAction = {
    label: 'Post your scent of the day',
    onPress: () => navigation.navigate('Composer', {isSotd: true}),
  };
  return (
    <EmptyState {...props}>
      <Button {...(isPostingFirst ? postAction : exploreAction)} />
      <Button
        variant="text"
        {...(isPostingFirst ? exploreAction : postAction)}
      />
    </EmptyState>
  );
}

export default function Feed({feedName}) {
  const listRef = useRef(null);
  const query = useListFeedInfiniteQuery(feedName);
  const cachedPostIds = useSelector(state =>
    selectCachedPostIds(state, feedName),
  );
  const firstPostId = query.data?.pages[0].items[0];
  useScrollToTop(listRef);

  // The first post of For you changes only on a refresh or on posting.
  useEffect(() => {
    if (feedName === FOR_YOU_FEED) {
      listRef.current?.scrollToTop();
    }
  }, [feedName, firstPostId]);

  return (
    <PostList
      ref={listRef}
      query={query}
      cachedPostIds={cachedPostIds}
      emptyState={<FeedPrompt {...EMPTY_STATES[feedName]} />}
      endOfList={<FeedPrompt icon="check" title="You’re all caught up" />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // Clears the compose button.
  content: {paddingBottom: 56},
});
