import {buildPostText, validatePostContent} from '@spritzfolk/rules/posts';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import Button from '../../components/Button';
import {ChipGroup} from '../../components/Chip';
import ConfirmDialog from '../../components/ConfirmDialog';
import FragranceChip from '../../components/fragrance/FragranceChip';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import QuotedPost from '../../components/post/QuotedPost';
import Screen from '../../components/Screen';
import {selectIsOnline} from '../../store/connection/slice';
import {spacing} from '../../theme';
import Attachments from './Attachments';
import ComposerInput from './ComposerInput';
import ComposerToolbar from './ComposerToolbar';
import UploadProgress from './UploadProgress';
import {useDraft} from './useDraft';

const WORDING = {
  post: {title: 'New post', placeholder: 'What are you wearing today?'},
  reply: {title: 'Reply', placeholder: 'Write your reply'},
  quote: {title: 'Quote', placeholder: 'Add your take'},
};

function getWording({replyToId, quoteOfId}) {
  if (replyToId) {
    return WORDING.reply;
  }
  return quoteOfId ? WORDING.quote : WORDING.post;
}

/** Params: `{replyToId?, quoteOfId?, fragrance?, isSotd?, tag?}`. */
export default function ComposerScreen({navigation, route: {params = {}}}) {
  const {replyToId, quoteOfId} = params;
  const isOnline = useSelector(selectIsOnline);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const {
    draft,
    submission,
    isSubmitting,
    updateDraft,
    discardDraft,
    submitDraft,
  } = useDraft(params, () =>
    replyToId
      ? navigation.goBack()
      : navigation.popTo('Tabs', {screen: 'Home', params: {hasNewPost: true}}),
  );

  const {title, placeholder} = getWording(params);
  const text = buildPostText(draft);
  const attachmentCount = draft.attachments.length + draft.fragrances.length;
  // The SOTD toggle adds a tag to `text`, but is not a post by itself.
  const hasContent = draft.text.trim() !== '' || attachmentCount > 0;
  const contentError = validatePostContent({text, attachmentCount});
  const removeFragrance = ({id}) =>
    updateDraft({
      fragrances: draft.fragrances.filter(fragrance => fragrance.id !== id),
    });

  return (
    <Screen
      title={title}
      isModal
      isScrollable
      actions={
        <>
          {hasContent && !isSubmitting && (
            <IconButton
              icon="trash-can-outline"
              label="Discard draft"
              color="textSecondary"
              onPress={() => setIsDiscarding(true)}
            />
          )}
          <Button
            label="Post"
            isCompact
            isBusy={isSubmitting}
            disabled={!isOnline || !hasContent || Boolean(contentError)}
            onPress={submitDraft}
            style={styles.postButton}
          />
        </>
      }
      footer={
        isSubmitting ? (
          <UploadProgress progress={submission.progress} />
        ) : (
          <ComposerToolbar draft={draft} onChange={updateDraft} />
        )
      }>
      <View style={[styles.content, isSubmitting && styles.locked]}>
        {!isOnline && (
          <Notice message="Your draft is saved. You can post it when you’re back online." />
        )}
        {isOnline && submission?.errorMessage && (
          <Notice
            isError
            message={`Not posted. ${submission.errorMessage} Your draft is saved.`}
          />
        )}
        {replyToId && <QuotedPost postId={replyToId} />}
        <ComposerInput
          text={draft.text}
          placeholder={placeholder}
          isReadOnly={isSubmitting}
          onChangeText={newText => updateDraft({text: newText})}
        />
        {hasContent && contentError && (
          <Notice isError message={contentError} />
        )}
        <Attachments
          attachments={draft.attachments}
          onChange={attachments => updateDraft({attachments})}
        />
        <ChipGroup>
          {draft.fragrances.map(fragrance => (
            <FragranceChip
              key={fragrance.id}
              fragrance={fragrance}
              isRemovable
              onPress={removeFragrance}
            />
          ))}
        </ChipGroup>
        {quoteOfId && <QuotedPost postId={quoteOfId} />}
      </View>
      {isDiscarding && (
        <ConfirmDialog
          title="Discard this draft?"
          message="Closing this screen instead keeps it for later."
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => {
            discardDraft();
            navigation.goBack();
          }}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  postButton: {minWidth: 72, marginLeft: spacing.xs, marginRight: 10},
  content: {gap: spacing.md},
  locked: {opacity: 0.6, pointerEvents: 'none'},
});
