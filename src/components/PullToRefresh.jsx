import {useDevice} from '../device/DeviceContext';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {colors} from '../theme';

/** A scroll view's `refreshControl`. It spins until `onRefresh` settles. */
export default function PullToRefresh({onRefresh, ...props}) {
  const {RefreshControl} = useDevice();
  const [handleRefresh, isRefreshing] = useAsyncAction(onRefresh);
  // On Android the scroll view passes itself in `props.children`.
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      {...props}
    />
  );
}
