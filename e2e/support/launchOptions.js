import { execFileSync } from 'node:child_process';

const DISABLED_FEATURES = [
  // These start a renderer for the toolbar of each context, at about a second of CPU time.
  'InitialWebUI,PreloadTopChromeWebUI,WebUIReloadButton',
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup',
  // Playwright's own list, which a second --disable-features replaces.
  'AimEnabled,AvoidCorsURLLoaderRestartOnRedirect,AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose,HttpsFirstBalancedModeAutoEnable,HttpsUpgrades,LensOverlay',
  'MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PaintHolding,PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

export const launchOptions = {
  executablePath: execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: [
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
    // Without a GPU, Chromium emulates one, which is slower than software compositing.
    '--disable-gpu',
  ],
};
