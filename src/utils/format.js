const DECIMAL = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });
const CENTS = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** `1,250.5` */
export function formatNumber(value) {
  return DECIMAL.format(value);
}

/** `J$2,600`, with cents only where there are some; '' for an absent amount. */
export function formatJmd(amount) {
  if (!Number.isFinite(amount)) return '';
  return `J$${Number.isInteger(amount) ? DECIMAL.format(amount) : CENTS.format(amount)}`;
}

/** `US$89.99`; '' for an absent amount. */
export function formatUsd(amount) {
  return Number.isFinite(amount) ? `US$${CENTS.format(amount)}` : '';
}

/** `3.2 lb`; '' for an absent weight. */
export function formatWeight(weightLb) {
  return Number.isFinite(weightLb) ? `${formatNumber(weightLb)} lb` : '';
}

/** `11 cu ft`; '' for an absent volume. */
export function formatVolume(cubicFt) {
  return Number.isFinite(cubicFt) ? `${formatNumber(cubicFt)} cu ft` : '';
}

/** `340 KB` or `2.4 MB` */
export function formatFileSize(sizeBytes) {
  if (sizeBytes < MEGABYTE) return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
  return `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}

/** `1 package` or `3,000 packages` */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `Nike · 3.2 lb`, leaving out empty parts. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** The measure that a package is priced by: volume for Florida sea, otherwise weight. */
export function formatParcelSize({ origin, mode, weightLb, cubicFt }) {
  return origin === 'USA' && mode === 'sea' && cubicFt
    ? formatVolume(cubicFt)
    : formatWeight(weightLb);
}

/** The description, or a generic title for a package received without a pre-alert. */
export function formatParcelTitle({ description, store, courier }) {
  const sender = store || courier;
  return description || (sender ? `${sender} package` : 'Package');
}

/** `(876) 555-0142` for a +1 number in E.164; any other number is unchanged. */
export function formatPhone(phone) {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}

/** `KB` for `Keisha A. Brown` */
export function formatInitials(name) {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

/** Starts a new line after each time range of a branch's `hours`, which is free text. */
export function formatHours(hours) {
  return hours.replace(/([AP]M)[,;]\s*/gi, '$1\n');
}

/** `123-456-789` */
export function formatTrn(trn) {
  return trn.replace(/(\d{3})(?=\d)/g, '$1-');
}
