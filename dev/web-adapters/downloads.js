import axios from 'axios';

const objectUrls = [];

function startBrowserDownload({ uri, fileName }) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

/** @type {import('../../src/platform/types').Downloads} */
export const downloads = {
  async downloadFile({ url, headers }) {
    const response = await axios.get(url, { headers, responseType: 'blob' });
    const objectUrl = URL.createObjectURL(response.data);
    objectUrls.push(objectUrl);
    return objectUrl;
  },

  async saveFile(file) {
    startBrowserDownload(file);
    return true;
  },

  shareFile: async (file) => startBrowserDownload(file),

  async clearDownloads() {
    objectUrls.splice(0).forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
  },
};
