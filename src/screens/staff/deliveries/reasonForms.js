export const OTHER_REASON = 'Another reason';

const buildOptions = (labels) =>
  [...labels, OTHER_REASON].map((label) => ({ value: label, label }));

/** The wording of DeliveryReasonScreen, by action. */
export const REASON_FORMS = {
  fail: {
    title: 'Delivery failed',
    question: 'What went wrong?',
    options: buildOptions([
      'Nobody was home',
      'Couldn’t find the address',
      'Delivery was refused',
      'Road or weather problem',
    ]),
    consequence: 'The packages go on hold until you mark them back at the branch.',
    submitLabel: 'Mark as failed',
    toastTitle: 'Marked as failed',
  },
  cancel: {
    title: 'Cancel delivery',
    question: 'Why is it cancelled?',
    options: buildOptions([
      'Customer asked to cancel',
      'No driver available',
      'Road or weather problem',
    ]),
    consequence: 'The packages stay ready at the branch, and the customer can book again.',
    submitLabel: 'Cancel this delivery',
    toastTitle: 'Delivery cancelled',
  },
};

/** Joins the chosen `reason` and the typed `note` into the text that the customer reads. */
export function formatReason({ reason, note }) {
  return [reason !== OTHER_REASON && reason, note.trim()].filter(Boolean).join('. ');
}
