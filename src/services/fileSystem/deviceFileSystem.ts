import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileSystem } from './fileSystem';

export const deviceFileSystem: FileSystem = {
  async shareTextFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async sharePdf({ fileName, html, pageSize }) {
    // Without `textZoom`, Android's WebView applies the system font scale, and the pages overflow.
    const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: 100 });
    // The printed file has a UUID for a name, and the share sheet shows the name on disk.
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: fileName });
  },

  async pickFile() {
    // No MIME filter: mail and cloud apps often store JSON as application/octet-stream.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
