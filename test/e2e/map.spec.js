import {buildPinnedNote} from '../support/records';
import {openNote} from './support/editor';
import {expect, getButton, openApp, test} from './support/fixtures';
import {createTouchDispatcher, dragAcross} from './support/gestures';
import {openSeededFolder} from './support/lists';
import {
  chooseAttachSource,
  drawRow,
  getPictures,
  getStrokes,
  saveSketch,
} from './support/media';
import {getPixelColor} from './support/photos';

const getMap = page => page.getByLabel('World map');
const getLabel = (page, text) =>
  getMap(page).getByText(text, {exact: true}).last();

async function openMap(page, otherNotes = []) {
  await openSeededFolder(page, {}, [{title: 'Plan'}, ...otherNotes]);
  await openNote(page, 'Plan');
  await chooseAttachSource(page, 'Map');
}

/** Resolves to the offset on screen between the centers of two locators. */
async function getOffset(from, to) {
  const [start, end] = await Promise.all([
    from.boundingBox(),
    to.boundingBox(),
  ]);
  return {
    x: end.x + end.width / 2 - start.x - start.width / 2,
    y: end.y + end.height / 2 - start.y - start.height / 2,
  };
}

test('no map code or data loads with Home', async ({page}) => {
  const urls = [];
  page.on('request', request => urls.push(request.url()));
  await openApp(page);
  await getButton(page, 'Quick Memo').waitFor();
  expect(urls.filter(url => url.endsWith('.json'))).toEqual([]);
  const scripts = urls
    .filter(url => url.endsWith('.js'))
    .map(async url => (await page.request.get(url)).text());
  const source = (await Promise.all(scripts)).join();
  expect(source.includes('Quick Memo')).toBe(true);
  expect(source.match(/Search saved pins|refreshScene/)).toBeNull();
});

test('the map opens without a position, and says so when asked for one', async ({
  page,
}) => {
  await openMap(page);
  await getButton(page, 'Centre on me').click();
  await expect(page.getByText('Can’t find where you are')).toBeVisible();
  await expect(getLabel(page, 'London')).toBeInViewport();
});

test('Search saved pins moves the map to the chosen pin', async ({page}) => {
  await openMap(page, [buildPinnedNote('Portugal', 'Café Central')]);
  await page.getByLabel('Search saved pins').fill('cafe');
  await page.getByRole('button', {name: 'Café Central'}).click();
  await expect(getLabel(page, 'Lisbon')).toBeInViewport();
  await expect(getLabel(page, 'Café Central')).toBeInViewport();
});

test.describe('in San Francisco', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: {latitude: 37.7749, longitude: -122.4194},
  });

  test.beforeEach(async ({page}) => {
    await openMap(page);
    await expect(getLabel(page, 'San Francisco')).toBeInViewport();
  });

  test('the snapshot has the coast, the pin and the strokes', async ({
    page,
  }) => {
    await getMap(page).click();
    await page.getByRole('checkbox', {name: 'Draw'}).click();
    await drawRow(page, 0.8);
    await saveSketch(page);
    const getColor = point => getPixelColor(getPictures(page, 'Map'), point);
    expect({
      ocean: await getColor([0.1, 0.6]),
      land: await getColor([0.95, 0.45]),
      pin: await getColor([0.5, 0.48]),
      stroke: await getColor([0.4, 0.8]),
    }).toEqual({
      ocean: '#AFD3E6',
      land: '#F5F1E4',
      pin: '#B9342B',
      stroke: '#1F2622',
    });
  });

  test('a stroke keeps its map coordinates when the map is panned', async ({
    page,
  }) => {
    const town = getLabel(page, 'San Francisco');
    await page.getByRole('checkbox', {name: 'Draw'}).click();
    await drawRow(page, 0.4);
    await page.getByRole('checkbox', {name: 'Draw'}).click();
    const {x, y} = await getOffset(town, getStrokes(page));
    await dragAcross(getMap(page), [0.2, 0.2], [0.6, 0.5]);
    expect((await getOffset(getMap(page), town)).x).toBeGreaterThan(100);
    expect(await getOffset(town, getStrokes(page))).toEqual({
      x: expect.closeTo(x, 0),
      y: expect.closeTo(y, 0),
    });
  });

  test('a pinch zooms the map', async ({page}) => {
    const getTownSpacing = async () =>
      (
        await getOffset(
          getLabel(page, 'San Francisco'),
          getLabel(page, 'San Jose'),
        )
      ).x;
    const initialSpacing = await getTownSpacing();
    const dispatchTouch = await createTouchDispatcher(page);
    const dispatchTouches = (type, offsets) =>
      dispatchTouch(
        type,
        offsets.map((offset, id) => ({id, x: 195 + offset, y: 450})),
      );
    await dispatchTouches('touchStart', [-50, 50]);
    for (let offset = 60; offset <= 150; offset += 10) {
      await dispatchTouches('touchMove', [-offset, offset]);
    }
    await dispatchTouches('touchEnd', []);
    await expect.poll(getTownSpacing).toBeGreaterThan(initialSpacing * 1.8);
  });

  test('a saved map reopens as it was', async ({page}) => {
    const getLayout = () =>
      Promise.all(
        ['Pier 39', 'San Jose'].map(text => getLabel(page, text).boundingBox()),
      );
    await getButton(page, 'Zoom in').click();
    await getMap(page).click({position: {x: 120, y: 200}});
    await getButton(page, 'Add label').click();
    await page.getByLabel('Pin label').fill('Pier 39');
    await getButton(page, 'Done').click();
    const expectedLayout = await getLayout();
    await saveSketch(page);
    await getPictures(page, 'Map: Pier 39').click();
    await getButton(page, 'Edit map').click();
    await expect.poll(getLayout).toEqual(expectedLayout);
  });
});
