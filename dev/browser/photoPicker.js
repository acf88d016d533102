import { photoPicker as devicePhotoPicker } from "../../src/services/photoPicker";

// A browser has no photo permission. Set the local storage item to "denied" to see the screens' denied state.
const PERMISSION_KEY = "dev:photoPermission";

export const photoPicker = {
  ...devicePhotoPicker,
  isPermissionDenied: async () => localStorage.getItem(PERMISSION_KEY) === "denied",
};
