export const fakeFileSharing = {
  /** Downloads the file that a phone hands to its share sheet. */
  async shareTextFile({ fileName, text }) {
    const link = document.createElement('a');
    link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
    link.download = fileName;
    link.click();
  },
};
