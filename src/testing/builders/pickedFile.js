/** @returns {import('../../platform/types').PickedFile} */
export function buildPickedFile(overrides) {
  const formPart = { uri: 'file:///invoice.pdf', name: 'invoice.pdf', type: 'application/pdf' };
  const { uri, name, type } = formPart;
  return { uri, name, mimeType: type, sizeBytes: 2 * 1_048_576, formPart, ...overrides };
}
