const objectUrls = [];

export const fileCache = {
  async saveResponse(response) {
    const url = URL.createObjectURL(await response.blob());
    objectUrls.push(url);
    return url;
  },

  async clear() {
    objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
