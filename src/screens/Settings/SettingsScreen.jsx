import {DOCUMENT_TITLES} from '@spritzfolk/rules/documents';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import {selectAccount} from '../../store/session/slice';
import {spacing} from '../../theme';
import NotificationSettings from './NotificationSettings';
import ProSettings from './ProSettings';
import SettingsGroup from './SettingsGroup';
import SignOutRow from './SignOutRow';

const DOCUMENT_ICONS = {
  policy: 'account-group-outline',
  terms: 'file-document-outline',
  privacy: 'lock-outline',
  contact: 'email-outline',
  deletion: 'help-circle-outline',
};

export default function SettingsScreen({navigation}) {
  const {isModerator} = useSelector(selectAccount);
  return (
    <Screen title="Settings" isScrollable contentStyle={styles.content}>
      <ProSettings />
      <NotificationSettings />
      <SettingsGroup title="Community">
        <ListRow
          label="Blocked members"
          icon="cancel"
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        {isModerator && (
          <ListRow
            label="Moderation"
            icon="shield-check-outline"
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </SettingsGroup>
      <SettingsGroup title="About">
        {Object.entries(DOCUMENT_ICONS).map(([slug, icon]) => (
          <ListRow
            key={slug}
            label={DOCUMENT_TITLES[slug]}
            icon={icon}
            onPress={() => navigation.navigate('Document', {slug})}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup title="Account">
        <SignOutRow />
        <ListRow
          label="Delete account"
          icon="delete-outline"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xs, paddingHorizontal: 0, paddingTop: 0},
});
