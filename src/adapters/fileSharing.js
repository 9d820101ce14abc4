import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const fileSharing = {
  async shareTextFile({ fileName, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.utf8-plain-text' });
  },
};
