import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import ErrorState from '../../components/ErrorState';
import Screen from '../../components/Screen';
import Skeleton, {SkeletonBlock} from '../../components/skeleton/Skeleton';
import {selectVault} from '../../store/vault/selectors';
import {restoreRequested} from '../../store/vault/slice';
import {spacing} from '../../theme';

const RESTORE_ERROR = {message: 'Your Vault couldn’t be read from this phone.'};

// If the first pull fails, the Vault still opens, so that it works offline.
function selectLoadStatus(state) {
  const {storageStatus, checkpoint, syncErrorMessage} = selectVault(state);
  const isFirstPull = !checkpoint.hasPulledAll && !syncErrorMessage;
  return storageStatus === 'restored' && isFirstPull
    ? 'pulling'
    : storageStatus;
}

function CardSkeleton() {
  return (
    <View style={styles.card}>
      <SkeletonBlock height={160} />
      <SkeletonBlock width="45%" />
      <SkeletonBlock width="80%" />
    </View>
  );
}

/** Renders `children` once the Vault can be read and edited. */
export default function VaultBoundary({children}) {
  const dispatch = useDispatch();
  const loadStatus = useSelector(selectLoadStatus);
  if (loadStatus === 'restored') {
    return children;
  }
  if (loadStatus === 'failed') {
    return (
      <ErrorState
        error={RESTORE_ERROR}
        onRetry={() => dispatch(restoreRequested())}
      />
    );
  }
  return (
    <Skeleton count={3}>
      <View style={styles.row}>
        <CardSkeleton />
        <CardSkeleton />
      </View>
    </Skeleton>
  );
}

/** As `VaultBoundary`, for `children` that render their own `Screen`. */
export function VaultScreenBoundary({title, children}) {
  const loadStatus = useSelector(selectLoadStatus);
  if (loadStatus === 'restored') {
    return children;
  }
  return (
    <Screen title={title}>
      <VaultBoundary />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, padding: spacing.gutter},
  card: {flex: 1, gap: spacing.sm},
});
