import { useCallback, useState } from 'react';

/**
 * @typedef {object} PackageSelection
 * @property {string[]} selectedIds
 * @property {(parcel: { id: string }) => void} togglePackage
 * @property {(parcels: { id: string }[]) => void} selectPackages
 * @property {() => void} clearSelection
 */

/** @returns {PackageSelection} The `selection` of a StaffPackageList. */
export function usePackageSelection() {
  const [selectedIds, setSelectedIds] = useState([]);

  const togglePackage = useCallback(({ id }) => {
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }, []);

  function selectPackages(parcels) {
    setSelectedIds((ids) => [...new Set([...ids, ...parcels.map(({ id }) => id)])]);
  }

  return { selectedIds, togglePackage, selectPackages, clearSelection: () => setSelectedIds([]) };
}
