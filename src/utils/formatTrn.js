/** `123-456-789` */
export function formatTrn(trn) {
  return trn.replace(/(\d{3})(?=\d)/g, '$1-');
}
