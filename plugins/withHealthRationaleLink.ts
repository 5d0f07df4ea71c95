import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

function createMethodsSource(url: string): string {
  return `  override fun onNewIntent(intent: android.content.Intent) {
    routeHealthRationale(intent)
    super.onNewIntent(intent)
  }

  private fun routeHealthRationale(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${url}")
    }
  }`;
}

/**
 * Rewrites Health Connect's two privacy policy intents as the deep link `url`, on a cold and a warm
 * start. `Linking` reports only ACTION_VIEW intents that carry a URL.
 */
const withHealthRationaleLink: ConfigPlugin<{ url: string }> = (config, { url }) =>
  withMainActivity(config, (modConfig) => {
    const sourceWithMethods = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: createMethodsSource(url),
      tag: 'health-rationale-methods',
      anchor: /class MainActivity/,
      offset: 1,
      comment: '  //',
    }).contents;
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: sourceWithMethods,
      newSrc: '    routeHealthRationale(intent)',
      tag: 'health-rationale-launch',
      anchor: /override fun onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withHealthRationaleLink;
