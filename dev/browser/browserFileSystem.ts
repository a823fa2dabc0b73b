import type { FileSystem } from '@/src/services/fileSystem/fileSystem';

/** Stands in for the share sheet and the file picker with a download, a print dialog and a file input. */
export const browserFileSystem: FileSystem = {
  async shareTextFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
  },

  async sharePdf({ html }) {
    const printWindow = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    printWindow?.addEventListener('load', () => printWindow.print());
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      });
      input.click();
    }),
};
