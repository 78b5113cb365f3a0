import AddLibraryEntryScreen from './library/AddLibraryEntryScreen';
import EditLibraryEntryScreen from './library/EditLibraryEntryScreen';
import RetiredEntriesScreen from './library/RetiredEntriesScreen';
import ModerateMemberScreen from './members/ModerateMemberScreen';
import ModerationScreen from './ModerationScreen';

export default [
  {name: 'Moderation', component: ModerationScreen, path: 'moderation'},
  {name: 'ModerateMember', component: ModerateMemberScreen},
  {name: 'AddLibraryEntry', component: AddLibraryEntryScreen},
  {name: 'EditLibraryEntry', component: EditLibraryEntryScreen},
  {name: 'RetiredEntries', component: RetiredEntriesScreen},
];
