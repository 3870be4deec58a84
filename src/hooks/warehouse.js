import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import {
  closePackage,
  correctPackage,
  listCorrections,
  lookUpReceipt,
  receivePackage,
  uploadPackagePhoto,
} from '../services/warehouse';
import { usePackageMutation } from './packages';

const LOOKUP_DEBOUNCE_MS = 150;

/**
 * What the server knows about one field of a label. `lookup` is undefined until it describes the
 * current `text`, so a previous number's result is never shown.
 * @param {'trackingNumber' | 'accountNumber'} fieldName
 * @param {string} text
 * @returns {{ lookup?: import('../services/schema').ReceiptLookup, isError: boolean }}
 */
export function useReceiptLookup(fieldName, text) {
  const [debouncedText] = useDebounce(text, LOOKUP_DEBOUNCE_MS);
  const { data, isError } = useQuery({
    queryKey: ['receiptLookup', fieldName, text],
    queryFn: () => lookUpReceipt({ [fieldName]: text }),
    enabled: text.trim() !== '' && text === debouncedText,
    gcTime: 0,
    meta: { resources: [fieldName === 'accountNumber' ? 'user' : 'package'] },
  });
  return { lookup: data, isError };
}

export function useReceivePackage() {
  return usePackageMutation(receivePackage);
}

export function useUploadPackagePhoto() {
  return usePackageMutation(uploadPackagePhoto);
}

export function useCorrections(packageId) {
  return useQuery({
    queryKey: ['corrections', packageId],
    queryFn: () => listCorrections(packageId),
    meta: { resources: ['package'] },
  });
}

export function useCorrectPackage(packageId) {
  return usePackageMutation((correction) => correctPackage(packageId, correction));
}

export function useClosePackage(packageId) {
  return usePackageMutation((closing) => closePackage(packageId, closing));
}
