import {formatTag, normalizeTag} from '@spritzfolk/rules/tags';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import PostList from '../../components/post/PostList';
import Screen from '../../components/Screen';
import {useListTagPostsInfiniteQuery} from '../../queries/posts';

export default function TagScreen({navigation, route}) {
  const tag = normalizeTag(route.params.tag);
  const query = useListTagPostsInfiniteQuery(tag);
  const composeLabel = `Post with ${formatTag(tag)}`;
  const openComposer = () => navigation.navigate('Composer', {tag});

  return (
    <Screen
      title={formatTag(tag)}
      actions={
        <IconButton
          icon="pencil-plus-outline"
          label={composeLabel}
          onPress={openComposer}
        />
      }>
      <PostList
        query={query}
        emptyState={
          <EmptyState icon="pound" title="No posts with this tag yet">
            <Button label="Write the first" onPress={openComposer} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
