/** @returns {import('../../services/schema').Branch} */
export function buildBranch(overrides) {
  return {
    id: 'branch-1',
    name: 'Half Way Tree',
    parish: 'St. Andrew',
    hours: 'Mon–Fri 9 AM–5 PM',
    contactLabel: 'Front desk',
    active: true,
    ...overrides,
  };
}
