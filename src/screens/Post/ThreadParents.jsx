import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import Button from '../../components/Button';
import PostCard from '../../components/post/PostCard';
import UnavailablePost from '../../components/post/UnavailablePost';
import RowSkeleton from '../../components/skeleton/RowSkeleton';
import {pluralize} from '../../format';
import {useRetryOnReconnect} from '../../hooks/useRetryOnReconnect';
import {useListParentsQuery} from '../../queries/posts';
import {selectPost} from '../../store/entities/selectors';
import {colors, spacing} from '../../theme';

function ParentPost({postId}) {
  const isAvailable = useSelector(state => Boolean(selectPost(state, postId)));
  return isAvailable ? (
    <PostCard postId={postId} isInThread />
  ) : (
    <UnavailablePost style={styles.stub} />
  );
}

/** Starts with the nearest parent alone, so the reply itself stays in reach. */
export default function ThreadParents({postId}) {
  const query = useListParentsQuery(postId);
  const [isExpanded, setIsExpanded] = useState(false);
  useRetryOnReconnect(query);
  if (!query.data) {
    return query.isError ? null : <RowSkeleton count={1} />;
  }
  const collapsedCount = isExpanded ? 0 : query.data.length - 1;

  return (
    <View style={styles.parents}>
      {collapsedCount > 0 && (
        <Button
          label={`Show ${collapsedCount} earlier ${pluralize(collapsedCount, 'post')}`}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {query.data.slice(collapsedCount).map(parentId => (
        <ParentPost key={parentId} postId={parentId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  parents: {backgroundColor: colors.surface},
  stub: {margin: spacing.gutter},
});
