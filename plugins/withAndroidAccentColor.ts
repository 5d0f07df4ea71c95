import {
  AndroidConfig,
  withAndroidColors,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

const COLOR_NAME = 'colorAccent';

/**
 * Sets the accent of native pickers, dialogs and text selection handles. The datetimepicker
 * package's own plugin is unsuitable for a dark app: it forces a light dialog theme.
 */
const withAndroidAccentColor: ConfigPlugin<{ color: string }> = (config, { color }) => {
  const configWithColor = withAndroidColors(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value: color,
    });
    return modConfig;
  });
  return withAndroidStyles(configWithColor, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};

export default withAndroidAccentColor;
