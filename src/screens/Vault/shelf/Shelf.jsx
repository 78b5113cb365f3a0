import {useScrollToTop} from '@react-navigation/native';
import {createSelector} from '@reduxjs/toolkit';
import {FlashList} from '@shopify/flash-list';
import {memo, useCallback, useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import PullToRefresh from '../../../components/PullToRefresh';
import {selectBottles, selectVault} from '../../../store/vault/selectors';
import {refreshRequested} from '../../../store/vault/slice';
import {spacing} from '../../../theme';
import {useToday} from '../useToday';
import AddBottleButton from './AddBottleButton';
import BottleCard, {CARD_PADDING} from './BottleCard';
import EmptyShelf from './EmptyShelf';
import ShelfControls from './ShelfControls';
import {listShelfIds} from './shelfView';
import VaultOverview from './VaultOverview';

// About one row ahead: every mounted card is drawn again when a filter changes.
const DRAW_DISTANCE = 200;
// A new sort should start at the top, not follow the first visible card.
const POSITION_MAINTENANCE = {disabled: true};

function ShelfRefreshControl(props) {
  const dispatch = useDispatch();
  const isRefreshing = useSelector(state => selectVault(state).isRefreshing);
  return (
    <PullToRefresh
      refreshing={isRefreshing}
      onRefresh={() => dispatch(refreshRequested())}
      {...props}
    />
  );
}

/** The list holds ids, so a change to one bottle re-renders only its card. */
function Shelf({view, hasOverview, onChangeView}) {
  const today = useToday();
  const selectIds = useMemo(
    () =>
      createSelector([selectBottles], bottles => listShelfIds(bottles, view)),
    [view],
  );
  const bottleIds = useSelector(selectIds, shallowEqual);
  const renderCard = useCallback(
    ({item}) => <BottleCard bottleId={item} today={today} />,
    [today],
  );

  const listRef = useRef(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [view.searchText, hasOverview]);

  return (
    <FlashList
      ref={listRef}
      data={bottleIds}
      numColumns={2}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={String}
      renderItem={renderCard}
      maintainVisibleContentPosition={POSITION_MAINTENANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      refreshControl={<ShelfRefreshControl />}
      ListHeaderComponent={
        <View style={styles.header}>
          {hasOverview && <VaultOverview />}
          <ShelfControls
            view={view}
            matchCount={bottleIds.length}
            onChange={onChangeView}
          />
          {hasOverview && view.shelfKey === 'wishlist' && (
            <AddBottleButton
              label="Add to wishlist"
              icon="plus"
              status="wishlist"
              isCompact
            />
          )}
        </View>
      }
      ListEmptyComponent={<EmptyShelf view={view} onChange={onChangeView} />}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter - CARD_PADDING},
  header: {
    gap: spacing.sm,
    paddingHorizontal: CARD_PADDING,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});

export default memo(Shelf);
