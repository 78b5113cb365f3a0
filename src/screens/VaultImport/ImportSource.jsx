import {MAX_SHEET_ROWS} from '@spritzfolk/rules/sheets';
import {isBlank} from '@spritzfolk/rules/text';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import Button from '../../components/Button';
import DiscardChangesGuard from '../../components/DiscardChangesGuard';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import {useDevice} from '../../device/DeviceContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {previewSheetFile, previewSheetText} from '../../queries/vaultImport';
import {selectIsOnline} from '../../store/connection/slice';
import {selectFreeSlotCount} from '../../store/vault/selectors';
import {spacing} from '../../theme';
import FreeLimitNotice from './FreeLimitNotice';

const PASTE_PLACEHOLDER = 'Dior Sauvage EDP 100ml\nSantal 33 by Le Labo';

export default function ImportSource({
  pastedText,
  onChangePastedText,
  onPreview,
}) {
  const {files} = useDevice();
  const isOnline = useSelector(selectIsOnline);
  const freeSlotCount = useSelector(selectFreeSlotCount);
  const [fileError, setFileError] = useState(null);
  const [textError, setTextError] = useState(null);
  const hasText = !isBlank(pastedText);

  const [previewFile] = useAsyncAction(async () => {
    const asset = await files.pickSpreadsheet();
    if (asset) {
      setFileError(null);
      onPreview(await previewSheetFile(await files.createUploadPart(asset)));
    }
  }, setFileError);

  const [previewText] = useAsyncAction(async () => {
    setTextError(null);
    onPreview(await previewSheetText(pastedText));
  }, setTextError);

  return (
    <Screen
      title="Import"
      isScrollable
      footer={
        hasText && (
          <Button
            label="Preview rows"
            disabled={!isOnline}
            onPress={previewText}
          />
        )
      }>
      <View style={styles.group}>
        <Text role="heading" variant="title">
          Bring your collection in
        </Text>
        <Text color="textSecondary">
          A house and a name for each bottle is enough. You check the matches
          before anything is saved.
        </Text>
      </View>
      {Number.isFinite(freeSlotCount) && (
        <FreeLimitNotice
          freeSlotCount={freeSlotCount}
          advice="Wishlist and finished bottles don’t count."
        />
      )}
      <View style={styles.group}>
        <Button
          label="Choose a CSV file"
          icon="file-table-outline"
          variant={hasText ? 'secondary' : 'primary'}
          disabled={!isOnline}
          onPress={previewFile}
        />
        {fileError && <Notice isError message={fileError.message} />}
        <Text variant="caption" color="textSecondary">
          {isOnline
            ? `From Excel, Numbers or Google Sheets, up to ${MAX_SHEET_ROWS.toLocaleString('en')} rows. Size, fill, price, status and notes come along too.`
            : 'Matching rows to the library needs a connection.'}
        </Text>
      </View>
      <TextField
        label="Or paste rows"
        hint="Copy cells from a spreadsheet, or write one fragrance a line."
        placeholder={PASTE_PLACEHOLDER}
        errorMessage={textError?.message}
        value={pastedText}
        onChangeText={onChangePastedText}
        multiline
        autoCapitalize="words"
        autoCorrect={false}
        contentStyle={styles.pastedText}
      />
      <DiscardChangesGuard hasChanges={hasText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  pastedText: {height: 140, paddingTop: spacing.md, paddingBottom: spacing.md},
});
