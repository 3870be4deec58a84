import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { usePackage } from '../../hooks/packages';

const createEmptyDraft = () => ({ clientId: randomUUID(), text: '', file: null });

/**
 * The message being written. It has its `clientId` from the start, so a double tap sends it once.
 * @param {string} [packageId] The package that it is about.
 */
export function useDraft(packageId) {
  const [fields, setFields] = useState(createEmptyDraft);
  const parcel = usePackage(packageId, { enabled: Boolean(packageId) }).data;
  const packageLabel = parcel ? parcel.description || parcel.trackingNumber : 'Package';
  return {
    draft: { ...fields, packageId, packageLabel },
    hasContent: fields.text.trim() !== '' || fields.file !== null,
    updateDraft: (changes) => setFields((previous) => ({ ...previous, ...changes })),
    resetDraft: () => setFields(createEmptyDraft()),
  };
}
