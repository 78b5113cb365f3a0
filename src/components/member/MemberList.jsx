import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useIsStackedLayout} from '../../hooks/useIsStackedLayout';
import {selectMember} from '../../store/entities/selectors';
import {spacing} from '../../theme';
import PagedList from '../PagedList';
import RowSkeleton from '../skeleton/RowSkeleton';
import FollowButton from './FollowButton';
import MemberIdentity from './MemberIdentity';
import {useOpenMember} from './useOpenMember';

/** `children` is the row's button. */
export function MemberRow({member, onPress, children}) {
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.row, isStacked && styles.stacked]}>
      <View style={[styles.identity, !isStacked && styles.fill]}>
        <MemberIdentity member={member} isCompact onPress={onPress} />
      </View>
      {children}
    </View>
  );
}

const FollowableMemberRow = memo(({userId}) => {
  const openMember = useOpenMember();
  const member = useSelector(state => selectMember(state, userId));
  if (!member) {
    return null;
  }
  return (
    <MemberRow member={member} onPress={() => openMember(member)}>
      <FollowButton member={member} style={styles.button} />
    </MemberRow>
  );
});

function renderMember({item: userId}) {
  return <FollowableMemberRow userId={userId} />;
}

/** A `PagedList` of member ids. */
export default function MemberList(props) {
  return (
    <PagedList
      renderItem={renderMember}
      skeleton={<RowSkeleton />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  stacked: {flexDirection: 'column', alignItems: 'stretch'},
  identity: {flexDirection: 'row'},
  fill: {flex: 1},
  button: {minWidth: 92},
});
