export const systemSettings = {
  open: async () => window.alert("On a phone, this opens Koyoi's page in the system settings."),
};
