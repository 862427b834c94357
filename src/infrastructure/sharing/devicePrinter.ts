import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Printer } from '@/domain/services/Printer';

import { deleteIfPresent, toWriteError } from '../filesystem/writeFileAtomically';

export const devicePrinter: Printer = {
  async printPdf(html, { width, height }) {
    // Without `textZoom`, Android applies the system font scale and the page overflows.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 }).catch(
      (error: unknown) => Promise.reject(toWriteError(error, html.length)),
    );
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      deleteIfPresent(file);
    }
  },
};
