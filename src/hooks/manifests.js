import { useMutation, useQuery } from '@tanstack/react-query';
import { usePlatform } from '../context/PlatformContext';
import { getErrorMessage } from '../services/apiError';
import {
  addManifestPackages,
  deleteManifest,
  downloadManifestExport,
  getManifest,
  listManifests,
  removeManifestPackage,
  saveManifest,
} from '../services/manifests';
import { showErrorToast } from '../utils/toast';
import { usePagedQuery } from './usePagedQuery';

// The status and the totals of a manifest derive from its packages.
const MANIFEST_RESOURCES = ['manifest', 'package'];

function useManifestMutation(mutationFn) {
  return useMutation({ mutationFn, meta: { changedResources: MANIFEST_RESOURCES } });
}

/** @param {{ open: boolean }} filter `open: false` lists every manifest. */
export function useManifests(filter) {
  return usePagedQuery({
    queryKey: ['manifests', 'list', filter],
    fetchPage: (cursor) => listManifests({ ...filter, cursor }),
    meta: { resources: MANIFEST_RESOURCES },
  });
}

export function useManifest(manifestId) {
  return useQuery({
    queryKey: ['manifests', 'detail', manifestId],
    queryFn: () => getManifest(manifestId),
    meta: { resources: MANIFEST_RESOURCES },
  });
}

/** @param {string} [manifestId] Without it, the mutation creates a manifest. */
export function useSaveManifest(manifestId) {
  return useManifestMutation((details) => saveManifest(manifestId, details));
}

export function useDeleteManifest() {
  return useManifestMutation(deleteManifest);
}

export function useAddManifestPackages(manifestId) {
  return useManifestMutation((selection) => addManifestPackages(manifestId, selection));
}

export function useRemoveManifestPackage(manifestId) {
  return useManifestMutation((packageId) => removeManifestPackage(manifestId, packageId));
}

/** Takes a manifest and resolves to a local file. It is not cached, because the contents change. */
export function useExportManifest() {
  const { downloads } = usePlatform();
  return useMutation({
    mutationFn: (manifest) => downloadManifestExport(downloads, manifest),
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
}
