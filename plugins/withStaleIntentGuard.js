const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const KOTLIN_SOURCE = `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      setIntent(android.content.Intent(android.content.Intent.ACTION_MAIN))
    }`;

/**
 * Android repeats an activity's first intent when it recreates the activity or relaunches it from
 * Recents, which would import that intent's file again. JavaScript cannot tell the repeat from a new
 * intent, so MainActivity drops it before any module reads it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withStaleIntentGuard(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'quizleaf-stale-intent-guard',
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
