const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'DailyDrawWidget',
  displayName: 'Clover & Key',
  // The default is 18.0, which would hide the widget from older phones that run the app.
  deploymentTarget: '16.4',
  // Without this key the extension silently gets no App Group.
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
