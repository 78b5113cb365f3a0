import {MAX_ALT_TEXT_CHARACTERS} from '@spritzfolk/rules/posts';
import {useRef} from 'react';

import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';

/** Every way of closing it keeps the text. */
export default function AltTextSheet({initialText, onSave, onClose}) {
  const textRef = useRef(initialText);

  function saveAndClose() {
    onSave(textRef.current.trim());
    onClose();
  }

  return (
    <Sheet
      title="Describe it"
      footer={<Button label="Done" onPress={saveAndClose} />}
      onClose={saveAndClose}>
      <TextField
        label="Description"
        hint="Read aloud to members who use a screen reader."
        multiline
        maxLength={MAX_ALT_TEXT_CHARACTERS}
        defaultValue={initialText}
        onChangeText={text => {
          textRef.current = text;
        }}
      />
    </Sheet>
  );
}
