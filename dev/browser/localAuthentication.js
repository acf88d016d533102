/** A confirmation dialog takes the place of the Face ID prompt. */
export const localAuthentication = {
  isEnrolled: async () => true,
  authenticate: async (promptMessage) => window.confirm(promptMessage),
};
