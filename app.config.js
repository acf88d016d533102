const NIGHT_COLOR = "#14121a";
const ACCENT_COLOR = "#f08fa8";

const PURPOSE_STRINGS = {
  en: {
    NSFaceIDUsageDescription: "Koyoi uses Face ID so that only you can open it.",
    NSPhotoLibraryUsageDescription:
      "Koyoi uses only the photos that you choose for stories, your profile and your calendar.",
    NSPhotoLibraryAddUsageDescription: "Koyoi saves a story's image to your photos when you choose to.",
  },
  ja: {
    NSFaceIDUsageDescription: "あなただけがKoyoiを開けるように、Face IDを使用します。",
    NSPhotoLibraryUsageDescription: "投稿・プロフィール・カレンダー用に選んだ写真だけを使用します。",
    NSPhotoLibraryAddUsageDescription: "シェア用の画像を写真に保存するために使用します。",
  },
};

module.exports = {
  name: "Koyoi",
  slug: "koyoi",
  scheme: "koyoi",
  version: require("./package.json").version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: { ios: PURPOSE_STRINGS.en }, ja: { ios: PURPOSE_STRINGS.ja } },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: "app.koyoi",
    config: { usesNonExemptEncryption: false },
    infoPlist: PURPOSE_STRINGS.en,
  },
  android: {
    package: "app.koyoi",
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: NIGHT_COLOR },
    allowBackup: false,
    // Without it, calendar reminders can arrive late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // The template and libraries declare these, but the app uses none: the system photo picker needs no permission.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    "@react-native-community/datetimepicker",
    "expo-font",
    "expo-image",
    ["expo-image-picker", { cameraPermission: false, microphonePermission: false }],
    "expo-local-authentication",
    ["expo-localization", { supportedLocales: Object.keys(PURPOSE_STRINGS) }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: ACCENT_COLOR }],
    ["expo-secure-store", { configureAndroidBackup: false }],
    ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: NIGHT_COLOR }],
    "expo-web-browser",
    "./plugins/withAppSwitcherPrivacy",
    ["./plugins/withAsyncStorageSize", { megabytes: 200 }],
  ],
};
