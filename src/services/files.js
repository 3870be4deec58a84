import { getFileRequest } from './apiClient';
import { ApiError } from './apiError';

const DOWNLOAD_FAILED_MESSAGE = 'The file didn’t download. Check your connection and try again.';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const EXTENSIONS = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  [XLSX_MIME_TYPE]: 'xlsx',
};

/**
 * A file on the server, which is also the params of the `FileViewer` route.
 * @typedef {object} ServerFile
 * @property {string} title Names the local copy.
 * @property {string} fileUrl API path.
 * @property {string} [mimeType] Defaults to `image/jpeg`.
 */

/**
 * Downloads a file with the session's token.
 * @param {import('../platform/types').Downloads} downloads
 * @param {ServerFile} file
 * @returns {Promise<import('../platform/types').LocalFile>}
 */
export async function downloadServerFile(downloads, { title, fileUrl, mimeType = 'image/jpeg' }) {
  const fileName = `${title.replace(/\.(pdf|jpe?g|png)$/i, '')}.${EXTENSIONS[mimeType]}`;
  try {
    const uri = await downloads.downloadFile({ ...getFileRequest(fileUrl), fileName });
    return { uri, fileName, mimeType };
  } catch {
    throw new ApiError({ code: 'download_failed', message: DOWNLOAD_FAILED_MESSAGE });
  }
}
