import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import Chip from '../../components/Chip';
import Icon from '../../components/Icon';
import VideoBadge from '../../components/post/VideoBadge';
import Touchable from '../../components/Touchable';
import {colors, radii, spacing} from '../../theme';
import AltTextSheet from './AltTextSheet';

function AttachmentTile({
  attachment: {asset, altText},
  name,
  onDescribe,
  onRemove,
}) {
  const previewUri = asset.kind === 'video' ? asset.poster?.uri : asset.uri;
  return (
    <View style={styles.tile}>
      <View style={styles.preview}>
        {previewUri && (
          <Image source={{uri: previewUri}} style={StyleSheet.absoluteFill} />
        )}
        {asset.kind === 'video' && <VideoBadge durationS={asset.durationS} />}
        <Touchable
          aria-label={`Remove ${name}`}
          onPress={onRemove}
          style={styles.removeButton}>
          <View style={styles.removeIcon}>
            <Icon name="close" size={18} color="textInverse" />
          </View>
        </Touchable>
      </View>
      <Chip
        label={altText || 'Describe'}
        aria-label={`Describe ${name}`}
        icon={altText ? 'check' : 'text-short'}
        onPress={onDescribe}
      />
    </View>
  );
}

export default function Attachments({attachments, onChange}) {
  const [editedAttachment, setEditedAttachment] = useState(null);
  if (attachments.length === 0) {
    return null;
  }
  const saveAltText = altText =>
    onChange(
      attachments.map(attachment =>
        attachment === editedAttachment ? {...attachment, altText} : attachment,
      ),
    );

  return (
    <View style={styles.grid}>
      {attachments.map((attachment, index) => (
        <AttachmentTile
          key={attachment.asset.uri}
          attachment={attachment}
          name={`${attachment.asset.kind} ${index + 1}`}
          onDescribe={() => setEditedAttachment(attachment)}
          onRemove={() =>
            onChange(attachments.filter(other => other !== attachment))
          }
        />
      ))}
      {editedAttachment && (
        <AltTextSheet
          initialText={editedAttachment.altText}
          onSave={saveAltText}
          onClose={() => setEditedAttachment(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  tile: {width: '48.5%', gap: 6},
  preview: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.skeleton,
  },
  removeButton: {position: 'absolute', top: 0, right: 0, padding: 9},
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
