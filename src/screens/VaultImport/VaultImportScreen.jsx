import {useState} from 'react';

import {VaultScreenBoundary} from '../Vault/VaultBoundary';
import ImportReview from './ImportReview';
import ImportSource from './ImportSource';

export default function VaultImportScreen() {
  const [pastedText, setPastedText] = useState('');
  const [preview, setPreview] = useState(null);
  return (
    <VaultScreenBoundary title="Import">
      {preview ? (
        <ImportReview preview={preview} onStartOver={() => setPreview(null)} />
      ) : (
        <ImportSource
          pastedText={pastedText}
          onChangePastedText={setPastedText}
          onPreview={setPreview}
        />
      )}
    </VaultScreenBoundary>
  );
}
