/** @returns {import('../../services/schema').PackageDocument} */
export function buildPackageDocument(overrides) {
  return {
    id: 'document-1',
    packageId: 'package-1',
    kind: 'invoice',
    name: 'receipt.pdf',
    fileUrl: '/invoices/document-1/file',
    mimeType: 'application/pdf',
    sizeBytes: 204_800,
    uploadedAt: '2027-01-05T15:00:00Z',
    ...overrides,
  };
}
