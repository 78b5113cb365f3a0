import {MemberRow} from '../../../components/member/MemberList';
import Text from '../../../components/Text';

export default function ModeratedMemberRow({member, onPress}) {
  const {isSuspended, isModerator} = member;
  return (
    <MemberRow member={member} onPress={onPress}>
      {(isSuspended || isModerator) && (
        <Text
          variant="caption"
          color={isSuspended ? 'danger' : 'textSecondary'}>
          {isSuspended ? 'Suspended' : 'Moderator'}
        </Text>
      )}
    </MemberRow>
  );
}
