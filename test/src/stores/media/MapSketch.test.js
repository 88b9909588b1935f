import {when} from 'mobx';
import {
  MAX_ZOOM,
  projectPosition,
} from '../../../../src/rules/map/geometry.mjs';
import {
  getShapeTransform,
  toScreenPoint,
} from '../../../../src/rules/sketch/view';
import {MapSketch} from '../../../../src/stores/media/MapSketch';
import {createMediaServices} from '../../../support/services/media';

const VIEWPORT = {width: 400, height: 600};
const LISBON = {lat: 38.7167, lng: -9.1333};
const SEOUL = {lat: 37.566, lng: 126.9784};
const SAN_FRANCISCO = {lat: 37.7749, lng: -122.4194};

function createMap(serviceOverrides) {
  const sketch = MapSketch.create(
    {},
    {...createMediaServices({}), ...serviceOverrides},
  );
  sketch.setViewport(VIEWPORT);
  return sketch;
}

async function openMap(position, zoom = 7) {
  const sketch = createMap();
  await sketch.moveTo(position, zoom);
  return sketch;
}

function getPinPoint({view, pin}) {
  return toScreenPoint(view, projectPosition(pin)).map(Math.round);
}

test.each([
  ['Seoul', SEOUL],
  ['Lisbon', LISBON],
  ['San Francisco', SAN_FRANCISCO],
])('the bundled tiles name %s at its position', async (name, position) => {
  const {scene} = await openMap(position);
  const {x, y} = scene.towns.find(town => town.name === name);
  const {width, height} = scene.view;
  expect(Math.hypot(x - width / 2, y - height / 2)).toBeLessThan(2);
});

test.each([1, 4, 6, MAX_ZOOM])(
  'the corners of the world load at zoom %i',
  async zoom => {
    for (const corner of [
      {lat: 90, lng: -180},
      {lat: -90, lng: 180},
    ]) {
      expect((await openMap(corner, zoom)).can_save).toBe(true);
    }
  },
);

test('a stroke keeps its map coordinates through a pan and a zoom', async () => {
  const sketch = await openMap(LISBON);
  sketch.addStroke([[200, 300]]);
  sketch.panBy(30, -40);
  await sketch.stepZoom(1);
  // The point (200, 300) maps to (260, 220): twice the pan from the center.
  expect(getShapeTransform(sketch.view, sketch.strokes[0])).toBe(
    'matrix(2 0 0 2 -140.00 -380.00)',
  );
});

test('the eraser finds a stroke where the moved map shows it', async () => {
  const sketch = await openMap(LISBON);
  sketch.addStroke([[100, 300]]);
  await sketch.stepZoom(-1);
  sketch.eraseStrokes([
    [150, 290],
    [150, 310],
  ]);
  expect(sketch.strokes).toEqual([]);
});

test.each([1.7, 1000])(
  'a pinch by %d keeps the map point at its focus',
  async factor => {
    const sketch = await openMap(LISBON);
    sketch.dropPin([80, 120]);
    sketch.scaleBy(factor, [80, 120]);
    expect(getPinPoint(sketch)).toEqual([80, 120]);
  },
);

test('a saved map reopens as it was', async () => {
  const sketch = await openMap(LISBON, 7.5);
  sketch.dropPin([80, 120]);
  sketch.setPinLabel('Hotel');
  sketch.addStroke([[10, 20]]);
  const reopened = createMap();
  reopened.loadAttachment(sketch.attachment_fields);
  expect(reopened.attachment_fields).toEqual({
    ...sketch.attachment_fields,
    mapLat: expect.closeTo(LISBON.lat, 8),
    mapLng: expect.closeTo(LISBON.lng, 8),
  });
  expect(reopened.has_changes).toBe(false);
});

test('a new map centers on the device', async () => {
  const sketch = createMap({location: {getPosition: async () => SEOUL}});
  await when(() => !sketch.is_locating);
  expect(sketch.center).toEqual(projectPosition(SEOUL));
});

test('a late position does not move a map that the user has moved', async () => {
  const sketch = createMap({location: {getPosition: async () => SEOUL}});
  sketch.moveTo(LISBON, 7);
  await when(() => !sketch.is_locating);
  expect(sketch.center).toEqual(projectPosition(LISBON));
});

test('a pack that failed to load is read again on a retry', async () => {
  const readPack = jest
    .fn()
    .mockRejectedValueOnce(new Error('EIO'))
    .mockResolvedValue('{}');
  const sketch = createMap({mapTiles: {readPack}});
  await when(() => sketch.scene_error !== null);
  await sketch.refreshScene();
  expect(sketch.can_save).toBe(true);
});
