import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// The directory picker rejects when it is cancelled, with one code on iOS and another on Android.
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** @type {import('./types').Downloads} */
export const downloads = {
  async downloadFile({ url, headers, fileName }) {
    // The share sheet shows the name on disk, so the directory is unique and the name is kept.
    const directory = new Directory(getDownloadsDirectory(), randomUUID());
    directory.create({ intermediates: true });
    const destination = new File(directory, sanitizeFileName(fileName));
    await File.downloadFileAsync(url, destination, { headers });
    return destination.uri;
  },

  async saveFile({ uri, fileName, mimeType }) {
    const directory = await pickDirectory();
    if (!directory) return false;
    const bytes = await new File(uri).bytes();
    const name = findUnusedName(directory, sanitizeFileName(fileName));
    directory.createFile(name, mimeType).write(bytes);
    return true;
  },

  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),

  async clearDownloads() {
    const directory = getDownloadsDirectory();
    if (directory.exists) directory.delete();
  },
};

function getDownloadsDirectory() {
  return new Directory(Paths.cache, 'downloads');
}

// Other users choose these names, and `File` resolves `/` and `..` as a path.
function sanitizeFileName(fileName) {
  return fileName.replace(/^\.+|[^\p{L}\p{N} ()._-]/gu, '_');
}

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
}

// On iOS, `createFile` throws when the name exists.
function findUnusedName(directory, fileName) {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  const { name, ext } = Paths.parse(fileName);
  let candidate = fileName;
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber += 1) {
    candidate = `${name}-${copyNumber}${ext}`;
  }
  return candidate;
}
