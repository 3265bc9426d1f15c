const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'PeglineWidget',
  displayName: 'Pegline',
  bundleIdentifier: '.widget',
  deploymentTarget: '17.0',
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
  colors: {
    $widgetBackground: { light: '#F5F0EB', dark: '#342C27' },
    $accent: { light: '#92634E', dark: '#C9A89A' },
    titleInk: { light: '#836859', dark: '#E8D5C7' },
    detailInk: { light: '#796C5E', dark: '#B8A89A' },
  },
  images: { mark: '../../assets/widget-mark.png' },
});
