import { useMutation } from '@tanstack/react-query';
import { deleteDocument, uploadDocument, uploadInvoice } from '../services/packageFiles';
import { useUploadMutation } from './useUploadMutation';

const meta = { changedResources: ['package'] };

export function useUploadInvoice() {
  return useUploadMutation({ mutationFn: uploadInvoice, meta });
}

export function useUploadDocument() {
  return useUploadMutation({ mutationFn: uploadDocument, meta });
}

export function useDeleteDocument() {
  return useMutation({ mutationFn: deleteDocument, meta });
}
