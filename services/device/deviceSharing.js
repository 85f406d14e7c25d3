import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

export const deviceSharing = {
  /** Opens the share sheet for `content`, a string or bytes. The receiving app may read the file later. */
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
