export const PDF_MIME_TYPE = 'application/pdf';

const PDF_DISPLAY = { label: 'PDF', icon: 'document-text-outline', tone: 'violet' };
const PHOTO_DISPLAY = { label: 'Photo', icon: 'image-outline', tone: 'info' };

/** Returns the label, icon and tone of a file. */
export function getFileDisplay({ mimeType }) {
  return mimeType === PDF_MIME_TYPE ? PDF_DISPLAY : PHOTO_DISPLAY;
}
