/** @import { WarehouseAddress } from '../../../services/schema' */

// As on the server: any letter case, inner spaces, and the full-width braces of Chinese keyboards.
const ACCOUNT_PLACEHOLDER = /[{｛]\s*account\s*[}｝]/gi;
const NAME_PLACEHOLDER = /[{｛]\s*name\s*[}｝]/gi;

export const PREVIEW_CUSTOMER = { fullName: 'Customer Name', accountNumber: 'SJ123456' };

const INITIAL_LINES = {
  USA: [
    { label: 'Full name', text: '{NAME}' },
    { label: 'Address line 1', text: '', placeholder: 'Number and street' },
    { label: 'Address line 2', text: 'Suite {ACCOUNT}' },
    { label: 'City, state, ZIP', text: '', placeholder: 'City, FL and ZIP code' },
  ],
  CN: [
    { label: 'Recipient', text: '{NAME} {ACCOUNT}' },
    { label: 'Phone', text: '', placeholder: 'Warehouse phone' },
    { label: 'Province, city, district', text: '', placeholder: 'In Chinese' },
    { label: 'Street', text: '', placeholder: 'In Chinese' },
    { label: 'Postal code', text: '', placeholder: 'Six digits' },
  ],
};

/** @param {WarehouseAddress} address One that is not set up gets the usual lines of its country. */
export function buildAddressValues({ id, origin, lines, labels, notes }) {
  const savedLines = lines.map((text, index) => ({ label: labels[index] ?? '', text }));
  return { id, lines: lines.length > 0 ? savedLines : INITIAL_LINES[origin], notes };
}

export function buildAddressInput({ id, lines, notes }) {
  return {
    id,
    lines: lines.map(({ text }) => text.trim()),
    labels: lines.map(({ label }) => label.trim()),
    notes: notes.trim(),
  };
}

/** @param {string[]} lines */
export function hasAccountPlaceholder(lines) {
  return lines.some((line) => line.match(ACCOUNT_PLACEHOLDER));
}

/** Returns `line` as PREVIEW_CUSTOMER would get it from the server. */
export function fillPlaceholders(line) {
  return line
    .replace(ACCOUNT_PLACEHOLDER, PREVIEW_CUSTOMER.accountNumber)
    .replace(NAME_PLACEHOLDER, PREVIEW_CUSTOMER.fullName);
}
