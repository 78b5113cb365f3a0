import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import {useDevice} from '../device/DeviceContext';
import {selectToggleState, toggleRequested} from '../store/toggles/slice';

/** An optimistic like, repost, bookmark or follow: `{isOn, count, toggle}`. */
export function useToggle(name, targetId) {
  const dispatch = useDispatch();
  const {playHaptic} = useDevice();
  const {isOn, count} = useSelector(
    state => selectToggleState(state, {name, targetId}),
    shallowEqual,
  );

  function toggle() {
    playHaptic();
    dispatch(toggleRequested({name, targetId, isOn: !isOn}));
  }

  return {isOn, count, toggle};
}
