const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withMainApplication,
  withPlugins,
} = require('expo/config-plugins');

const withAndroidFile = require('./withAndroidFile');

const RECEIVER_CLASS = 'app.cloverandkey.widget.MidnightReceiver';
/** Each of these clears the alarm or moves local midnight. */
const SYSTEM_ACTIONS = ['BOOT_COMPLETED', 'MY_PACKAGE_REPLACED', 'TIME_SET', 'TIMEZONE_CHANGED'];

function withReceiverDeclaration(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const action = SYSTEM_ACTIONS.map((name) => ({
      $: { 'android:name': `android.intent.action.${name}` },
    }));
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== RECEIVER_CLASS),
      {
        $: { 'android:name': RECEIVER_CLASS, 'android:exported': 'false' },
        'intent-filter': [{ action }],
      },
    ];
    return modConfig;
  });
}

/** Sets the first alarm whenever the process starts, which adding a widget also causes. */
function withInitialAlarm(config) {
  return withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: `    ${RECEIVER_CLASS}.scheduleAlarm(this)`,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      tag: 'midnight-refresh',
      comment: '    //',
    }).contents;
    return modConfig;
  });
}

/** Redraws the Android widget at local midnight. */
module.exports = function withMidnightRefresh(config) {
  return withPlugins(config, [
    [AndroidConfig.Permissions.withPermissions, ['android.permission.RECEIVE_BOOT_COMPLETED']],
    withReceiverDeclaration,
    withInitialAlarm,
    [
      withAndroidFile,
      {
        fileName: 'MidnightReceiver.kt',
        targetPath: `main/java/${RECEIVER_CLASS.replaceAll('.', '/')}.kt`,
      },
    ],
  ]);
};
