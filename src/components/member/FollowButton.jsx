import {useSelector} from 'react-redux';

import {useToggle} from '../../hooks/useToggle';
import {selectUserId} from '../../store/session/slice';
import Button from '../Button';

export default function FollowButton({member, ...buttonProps}) {
  const {isOn: isFollowing, toggle} = useToggle('follow', member.id);
  if (useSelector(selectUserId) === member.id) {
    return null;
  }
  const label = isFollowing ? 'Following' : 'Follow';
  return (
    <Button
      label={label}
      aria-label={`${label} ${member.displayName}`}
      variant={isFollowing ? 'secondary' : 'primary'}
      isCompact
      onPress={toggle}
      {...buttonProps}
    />
  );
}
