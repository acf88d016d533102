const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

// Before Android 13 the only means is a secure window, which also blocks screenshots.
const KOTLIN_SOURCE = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

/** Keeps the app's content out of Android's app switcher, which takes its picture before an overlay can render. */
module.exports = function withAppSwitcherPrivacy(config) {
  return withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      tag: "app-switcher-privacy",
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: "    //",
    }).contents;
    return activityConfig;
  });
};
