import { shareAsync } from "expo-sharing";

export const sharing = {
  /** Opens the system share sheet. `options` holds `mimeType`, `UTI` and `dialogTitle`. */
  shareFile: (uri, options) => shareAsync(uri, options),
};
