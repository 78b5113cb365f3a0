import {useState} from 'react';
import {useSelector} from 'react-redux';

import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import {selectAccount} from '../../store/session/slice';
import LibraryTab from './library/LibraryTab';
import MembersTab from './members/MembersTab';
import ModerationLog from './ModerationLog';
import ReportsTab from './reports/ReportsTab';

const TABS = [
  {key: 'reports', label: 'Reports', Content: ReportsTab},
  {key: 'members', label: 'Members', Content: MembersTab},
  {key: 'library', label: 'Library', Content: LibraryTab},
  {key: 'log', label: 'Log', Content: ModerationLog},
];

export default function ModerationScreen() {
  const {isModerator} = useSelector(selectAccount);
  const [tabKey, setTabKey] = useState('reports');
  const {Content} = TABS.find(tab => tab.key === tabKey);

  if (!isModerator) {
    return (
      <Screen title="Moderation">
        <EmptyState
          icon="shield-lock-outline"
          title="For moderators only"
          message="To report a post or an account, use its menu."
        />
      </Screen>
    );
  }
  return (
    <Screen title="Moderation">
      <SegmentedTabs tabs={TABS} selectedKey={tabKey} onSelect={setTabKey} />
      <Content />
    </Screen>
  );
}
