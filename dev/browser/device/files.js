/** Resolves to the chosen files, or to none when the dialog is cancelled. */
export function chooseFiles({accept, multiple = false}) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export function createAsset(kind, file) {
  return {
    kind,
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
  };
}

async function createUploadPart({uri, name, mimeType}) {
  // An object URL is revoked on unload, so a reloaded draft has lost its files.
  const response = await fetch(uri).catch(() => {
    throw new Error(`${name} is no longer available. Add it again.`);
  });
  return new File([await response.blob()], name, {type: mimeType});
}

async function pickSpreadsheet() {
  const [file] = await chooseFiles({accept: '.csv,.tsv,.txt'});
  return file ? createAsset('document', file) : null;
}

async function shareTextFile({name, mimeType, text}) {
  const href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
}

export const files = {
  createUploadPart,
  pickSpreadsheet,
  shareTextFile,
  deleteAssetsExcept: async () => {},
};
