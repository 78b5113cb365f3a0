import {useNavigation} from '@react-navigation/native';

import {useToggle} from '../../hooks/useToggle';
import ActionSheet from '../ActionSheet';

export default function RepostSheet({postId, onClose}) {
  const navigation = useNavigation();
  const repost = useToggle('repost', postId);
  const actions = [
    {
      label: repost.isOn ? 'Undo repost' : 'Repost',
      icon: 'repeat-variant',
      onPress: repost.toggle,
    },
    {
      label: 'Quote',
      icon: 'format-quote-close',
      onPress: () => navigation.navigate('Composer', {quoteOfId: postId}),
    },
  ];
  return <ActionSheet title="Pass it on" actions={actions} onClose={onClose} />;
}
