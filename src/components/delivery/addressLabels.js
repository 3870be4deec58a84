export const ADDRESS_LABELS = [
  { label: 'Home', icon: 'home-outline', tone: 'success' },
  { label: 'Office', icon: 'business-outline', tone: 'info' },
  { label: 'Shop', icon: 'storefront-outline', tone: 'warning' },
];

const CUSTOM_LABEL = { icon: 'location-outline', tone: 'violet' };

/** @returns {{ icon: string, tone: import('../../styles/theme').Tone }} */
export function getAddressIconProps(address) {
  const { icon, tone } =
    ADDRESS_LABELS.find(({ label }) => label.toLowerCase() === address.label.toLowerCase()) ??
    CUSTOM_LABEL;
  return { icon, tone };
}
