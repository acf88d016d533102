import { Baloo2_800ExtraBold } from "@expo-google-fonts/baloo-2/800ExtraBold";

import { DISPLAY_FONT } from "./tokens";

export const FONTS = { [DISPLAY_FONT]: Baloo2_800ExtraBold };
