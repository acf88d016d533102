// Config plugins apply only to native builds, which use the root project.
const { plugins, locales, icon, android, ...rootConfig } = require("../app.config");

module.exports = { ...rootConfig, android: { package: android.package }, platforms: [...rootConfig.platforms, "web"] };
