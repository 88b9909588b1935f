import {chromium} from '@playwright/test';
import {launchOptions} from '../../test/e2e/support/chromium.js';

const CATALOG_DIRECTORY = 'ios/Tuckleaf/Images.xcassets';
const LAUNCH_LOGO_POINTS = 96;

async function renderPng(page, svg, {fileName, size, isOpaque}) {
  await page.setViewportSize({width: size, height: size});
  await page.setContent(`<body style="display: grid; margin: 0">${svg}</body>`);
  await page.screenshot({
    path: `${CATALOG_DIRECTORY}/${fileName}`,
    omitBackground: !isOpaque,
  });
}

export async function writeIosIcons(svg) {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();

  // iOS rounds the corners itself, and the App Store rejects an alpha channel.
  await renderPng(page, svg.replace(/ rx="\d+"/, ''), {
    fileName: 'AppIcon.appiconset/icon.png',
    size: 1024,
    isOpaque: true,
  });
  for (const scale of [2, 3]) {
    await renderPng(page, svg, {
      fileName: `LaunchLogo.imageset/logo@${scale}x.png`,
      size: LAUNCH_LOGO_POINTS * scale,
    });
  }
  await browser.close();
}
