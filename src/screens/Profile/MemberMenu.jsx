import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';

import ActionSheet from '../../components/ActionSheet';
import IconButton from '../../components/IconButton';
import {usePostOverlay} from '../../components/post/PostOverlayContext';
import {selectAccount} from '../../store/session/slice';

export default function MemberMenu({member}) {
  const navigation = useNavigation();
  const openOverlay = usePostOverlay();
  const {isModerator} = useSelector(selectAccount);
  const [isOpen, setIsOpen] = useState(false);

  const actions = [
    isModerator && {
      label: 'Moderate account',
      icon: 'shield-account-outline',
      onPress: () => navigation.push('ModerateMember', {userId: member.id}),
    },
    {
      label: 'Report account',
      icon: 'flag-outline',
      onPress: () => openOverlay('report', {target: {userId: member.id}}),
    },
    {
      label: `Block @${member.handle}`,
      icon: 'cancel',
      isDestructive: true,
      onPress: () =>
        openOverlay('block', {member, onBlocked: navigation.goBack}),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Profile options"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={`@${member.handle}`}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
