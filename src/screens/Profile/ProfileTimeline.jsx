import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PostList from '../../components/post/PostList';
import SegmentedTabs from '../../components/SegmentedTabs';
import {
  useListBookmarksInfiniteQuery,
  useListMemberPostsInfiniteQuery,
  useListMemberRepostsInfiniteQuery,
} from '../../queries/posts';
import ProfileHeader from './ProfileHeader';

const PUBLIC_TABS = [
  {key: 'posts', label: 'Posts'},
  {key: 'reposts', label: 'Reposts'},
];
const OWN_TABS = [...PUBLIC_TABS, {key: 'bookmarks', label: 'Bookmarks'}];

const EMPTY_STATES = {
  posts: {icon: 'scent', title: 'No posts yet'},
  reposts: {icon: 'repeat-variant', title: 'No reposts yet'},
  bookmarks: {
    icon: 'bookmark-outline',
    title: 'No bookmarks yet',
    message: 'Bookmark a post to keep it here. Only you can see these.',
  },
};

export default function ProfileTimeline({member, isOwn, ...listProps}) {
  const navigation = useNavigation();
  const [tabKey, setTabKey] = useState('posts');
  const queries = {
    posts: useListMemberPostsInfiniteQuery(member.id, {
      skip: tabKey !== 'posts',
    }),
    reposts: useListMemberRepostsInfiniteQuery(member.id, {
      skip: tabKey !== 'reposts',
    }),
    bookmarks: useListBookmarksInfiniteQuery(undefined, {
      skip: tabKey !== 'bookmarks',
    }),
  };

  return (
    <PostList
      query={queries[tabKey]}
      ListHeaderComponent={
        <>
          <ProfileHeader member={member} isOwn={isOwn} />
          <SegmentedTabs
            tabs={isOwn ? OWN_TABS : PUBLIC_TABS}
            selectedKey={tabKey}
            onSelect={setTabKey}
          />
        </>
      }
      emptyState={
        <EmptyState {...EMPTY_STATES[tabKey]}>
          {isOwn && tabKey === 'posts' && (
            <Button
              label="Post your scent of the day"
              onPress={() => navigation.navigate('Composer', {isSotd: true})}
            />
          )}
        </EmptyState>
      }
      {...listProps}
    />
  );
}
