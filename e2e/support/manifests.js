import { randomInt } from 'node:crypto';

export function generateManifestReference() {
  return `AWB-${randomInt(1e7, 1e8)}`;
}

/**
 * Creates a Florida air manifest that holds `parcels`.
 * @param {import('./accounts').Account} staff
 * @param {{ id: string }[]} [parcels]
 * @returns {Promise<import('../../src/services/schema').Manifest>}
 */
export async function createManifest(staff, parcels = []) {
  const { id } = await staff.api.post('/manifests', {
    reference: generateManifestReference(),
    origin: 'USA',
    mode: 'air',
    departureDate: '2040-03-06',
    expectedArrivalDate: '2040-03-07',
  });
  if (parcels.length > 0) {
    await staff.api.post(`/manifests/${id}/packages`, {
      packageIds: parcels.map((parcel) => parcel.id),
    });
  }
  return staff.api.get(`/manifests/${id}`);
}
