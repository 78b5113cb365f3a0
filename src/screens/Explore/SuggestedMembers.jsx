import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import Avatar from '../../components/member/Avatar';
import FollowButton from '../../components/member/FollowButton';
import MemberName from '../../components/member/MemberName';
import {useOpenMember} from '../../components/member/useOpenMember';
import Rail from '../../components/Rail';
import Section from '../../components/Section';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {selectMember} from '../../store/entities/selectors';
import {colors, radii, spacing} from '../../theme';

function MemberCard({userId}) {
  const openMember = useOpenMember();
  const member = useSelector(state => selectMember(state, userId));
  if (!member) {
    return null;
  }
  return (
    <View style={styles.card}>
      <Touchable onPress={() => openMember(member)} style={styles.identity}>
        <Avatar member={member} size={56} />
        <MemberName member={member} variant="label" style={styles.name} />
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          @{member.handle}
        </Text>
      </Touchable>
      <FollowButton member={member} />
    </View>
  );
}

export default function SuggestedMembers({userIds}) {
  if (!userIds?.length) {
    return null;
  }
  return (
    <Section title="Collectors to follow" hasGutter>
      <Rail
        data={userIds}
        keyExtractor={String}
        renderItem={({item}) => <MemberCard userId={item} />}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 168,
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
  },
  identity: {flexGrow: 1, alignItems: 'center', gap: spacing.xs},
  name: {flexDirection: 'column'},
});
