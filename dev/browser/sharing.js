/** Downloads the file in place of opening a share sheet. */
export const sharing = {
  async shareFile(uri, { mimeType }) {
    const link = document.createElement("a");
    link.href = uri;
    link.download = `koyoi.${mimeType.split("/")[1]}`;
    link.click();
  },
};
