const EXTENSIONS_TAG = 0xa3;
const LONG_LENGTH_FLAG = 0x80;

/** Splits DER bytes into their top-level `{tag, content}` elements. */
function parseElements(bytes) {
  const elements = [];
  let offset = 0;
  while (offset < bytes.length) {
    const lengthByte = bytes[offset + 1];
    const extraByteCount = Math.max(lengthByte - LONG_LENGTH_FLAG, 0);
    const length = extraByteCount
      ? bytes.readUIntBE(offset + 2, extraByteCount)
      : lengthByte;
    const start = offset + 2 + extraByteCount;
    elements.push({
      tag: bytes[offset],
      content: bytes.subarray(start, start + length),
    });
    offset = start + length;
  }
  return elements;
}

function parseFirstContent(bytes) {
  return parseElements(bytes)[0].content;
}

/** The hex-encoded OIDs of an X509Certificate's extensions, which Node does not expose. */
export function listExtensionOids(certificate) {
  const signedFields = parseElements(
    parseFirstContent(parseFirstContent(certificate.raw)),
  );
  const field = signedFields.find(({tag}) => tag === EXTENSIONS_TAG);
  const extensions = field
    ? parseElements(parseFirstContent(field.content))
    : [];
  return extensions.map(({content}) =>
    parseFirstContent(content).toString('hex'),
  );
}
