import {expect, getRadio, openTab} from './fixtures';

/** `choices` maps the picker's tab names to radio names. */
export async function chooseStyle(page, choices) {
  for (const [tab, name] of Object.entries(choices)) {
    await openTab(page, tab);
    await getRadio(page, name).click();
  }
}

export async function expectCheckedStyle(page, choices) {
  for (const [tab, name] of Object.entries(choices)) {
    await openTab(page, tab);
    await expect(getRadio(page, name)).toBeChecked();
  }
}

/** Converts #RRGGBB to the form that computed styles have. */
export function toCssColor(hex) {
  const channels = hex.match(/\w\w/g).map(digits => parseInt(digits, 16));
  return `rgb(${channels.join(', ')})`;
}

/** Expects some element inside `locator` to have the background colour `hex`. */
export function expectFill(locator, hex) {
  const readFills = () =>
    locator
      .locator('div')
      .evaluateAll(elements =>
        elements.map(element => getComputedStyle(element).backgroundColor),
      );
  return expect.poll(readFills).toContain(toCssColor(hex));
}

/** Lists the font families that are loaded in the document of a Page or Locator. */
export function listLoadedFonts(scope) {
  return scope.evaluate(() =>
    [...document.fonts]
      .filter(face => face.status === 'loaded')
      .map(face => face.family),
  );
}
