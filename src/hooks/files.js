import { useMutation, useQuery } from '@tanstack/react-query';
import { usePlatform } from '../context/PlatformContext';
import { downloadServerFile } from '../services/files';
import { showErrorToast, showSuccessToast } from '../utils/toast';

/**
 * Downloads `file` once; `data` is the local copy.
 * @param {import('../services/files').ServerFile} file
 */
export function useDownloadedFile({ title, fileUrl, mimeType }) {
  const { downloads } = usePlatform();
  const file = { title, fileUrl, mimeType };
  return useQuery({
    queryKey: ['file', file],
    queryFn: () => downloadServerFile(downloads, file),
    // The bytes at a `fileUrl` never change, so only a failed download is repeated.
    staleTime: Infinity,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
  });
}

/** Opens the system's share sheet for a local file. */
export function useShareFile() {
  const { downloads } = usePlatform();
  return useMutation({
    mutationFn: (localFile) => downloads.shareFile(localFile),
    onError: () => showErrorToast('We couldn’t share this file', 'Please try again.'),
  });
}

/** Copies a local file to a directory that the user picks. */
export function useSaveFile() {
  const { downloads } = usePlatform();
  return useMutation({
    mutationFn: (localFile) => downloads.saveFile(localFile),
    onSuccess: (isSaved, { fileName }) => {
      if (isSaved) showSuccessToast('Saved to your phone', fileName);
    },
    onError: () => showErrorToast('We couldn’t save this file', 'Try another location.'),
  });
}
