import Share from 'react-native-share';
import type { ShareSheet } from '../types';

export const shareSheet: ShareSheet = {
  async shareFile({ fileName, mimeType, contents }) {
    // The library writes a data URL's bytes to a temporary file named `filename`.
    await Share.open({
      url: `data:${mimeType};charset=utf-8,${encodeURIComponent(contents)}`,
      filename: fileName,
      failOnCancel: false,
    });
  },
};
