import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import DiscardChangesGuard from '../../components/DiscardChangesGuard';
import FragrancePicker from '../../components/fragrance/FragrancePicker';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import {selectFreeSlotCount} from '../../store/vault/selectors';
import AddBottlesButton from './AddBottlesButton';
import DraftRow from './DraftRow';
import {planImport} from './drafts';
import DraftSheet from './DraftSheet';
import GroupHeader from './GroupHeader';
import {listTabItems, listTabs} from './groups';
import ReviewSummary from './ReviewSummary';
import SheetFootnote from './SheetFootnote';
import {useDrafts} from './useDrafts';

const getItemKey = item => item.id;
const getItemType = item => (item.isHeader ? 'header' : item.group);

export default function ImportReview({preview, onStartOver}) {
  const {drafts, hasChanges, updateDraft, updateDrafts} = useDrafts(
    preview.rows,
  );
  const freeSlotCount = useSelector(selectFreeSlotCount);
  const tabs = listTabs(drafts);
  const [tabKey, setTabKey] = useState(tabs[0].key);
  const [editedDraft, setEditedDraft] = useState(null);
  const [searchedDraft, setSearchedDraft] = useState(null);
  const [isStartingOver, setIsStartingOver] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const items = useMemo(() => listTabItems(drafts, tabKey), [drafts, tabKey]);
  const plan = planImport(drafts, freeSlotCount);

  const renderItem = ({item}) =>
    item.isHeader ? (
      <GroupHeader header={item} onUpdateDrafts={updateDrafts} />
    ) : (
      <DraftRow
        draft={item}
        isOverLimit={plan.overLimitDrafts.has(item)}
        onChange={updateDraft}
        onEdit={setEditedDraft}
        onSearch={setSearchedDraft}
      />
    );

  return (
    <Screen
      title="Preview"
      actions={
        <Button
          label="Start over"
          variant="text"
          isCompact
          onPress={hasChanges ? () => setIsStartingOver(true) : onStartOver}
        />
      }
      footer={
        <AddBottlesButton plan={plan} onAdded={() => setIsSaved(true)} />
      }>
      {tabs.length > 1 && (
        <SegmentedTabs tabs={tabs} selectedKey={tabKey} onSelect={setTabKey} />
      )}
      <FlashList
        key={tabKey}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={
          <ReviewSummary
            drafts={drafts}
            plan={plan}
            freeSlotCount={freeSlotCount}
            onUpdateDrafts={updateDrafts}
          />
        }
        ListFooterComponent={<SheetFootnote preview={preview} />}
      />
      {editedDraft && (
        <DraftSheet
          draft={editedDraft}
          onChange={updateDraft}
          onSearch={setSearchedDraft}
          onClose={() => setEditedDraft(null)}
        />
      )}
      {searchedDraft && (
        <FragrancePicker
          initialText={searchedDraft.privateFragrance.name}
          onPick={fragrance =>
            updateDraft(searchedDraft.id, {fragrance, isSelected: true})
          }
          onClose={() => setSearchedDraft(null)}
        />
      )}
      {isStartingOver && (
        <ConfirmDialog
          title="Start over?"
          message="Your corrections to this preview will be lost."
          confirmLabel="Discard"
          isDestructive
          onConfirm={onStartOver}
          onClose={() => setIsStartingOver(false)}
        />
      )}
      <DiscardChangesGuard hasChanges isSaved={isSaved} />
    </Screen>
  );
}
