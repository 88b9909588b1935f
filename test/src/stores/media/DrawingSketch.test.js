import {DrawingSketch} from '../../../../src/stores/media/DrawingSketch';

const PORTRAIT = {width: 300, height: 600};
const LANDSCAPE = {width: 600, height: 300};

const buildRow = y => [
  [20, y],
  [280, y],
];
const buildColumn = (startY, endY) => [
  [150, startY],
  [150, endY],
];
const listRows = sketch => sketch.strokes.map(({points}) => points[0][1]);

function drawRows(rows) {
  const sketch = DrawingSketch.create();
  sketch.setViewport(PORTRAIT);
  rows.forEach(y => sketch.addStroke(buildRow(y)));
  return sketch;
}

function eraseColumns(sketch, ...columns) {
  columns.forEach(column => sketch.eraseStrokes(buildColumn(...column)));
  sketch.commitStrokes();
}

test('undo and redo step through the strokes', () => {
  const sketch = drawRows([100, 200]);
  sketch.undo();
  expect(listRows(sketch)).toEqual([100]);
  sketch.redo();
  expect(listRows(sketch)).toEqual([100, 200]);
});

test('a new stroke clears the redo history', () => {
  const sketch = drawRows([100]);
  sketch.undo();
  sketch.addStroke(buildRow(200));
  expect(sketch.can_redo).toBe(false);
});

test('a fast eraser removes the strokes that it crosses between samples', () => {
  const sketch = drawRows([100, 200, 300]);
  eraseColumns(sketch, [50, 250]);
  expect(listRows(sketch)).toEqual([300]);
});

test('the eraser removes a dot', () => {
  const sketch = drawRows([]);
  sketch.addStroke([[150, 100]]);
  eraseColumns(sketch, [105, 105]);
  expect(sketch.strokes).toEqual([]);
});

test('one eraser gesture is one undo step', () => {
  const sketch = drawRows([100, 200]);
  eraseColumns(sketch, [50, 150], [150, 250]);
  sketch.undo();
  expect(listRows(sketch)).toEqual([100, 200]);
});

test('erasing nothing adds no undo step', () => {
  const sketch = drawRows([]);
  eraseColumns(sketch, [50, 150]);
  expect(sketch.can_undo).toBe(false);
});

test('an empty page takes the size of the rotated screen', () => {
  const sketch = drawRows([]);
  sketch.setViewport(LANDSCAPE);
  expect(sketch.view).toMatchObject({...LANDSCAPE, scale: 1});
});

test('a used page is scaled to fit the rotated screen', () => {
  const sketch = drawRows([100]);
  sketch.setViewport(LANDSCAPE);
  expect(sketch.view).toMatchObject({width: 150, height: 300, scale: 0.5});
});

test('a saved drawing reopens with the same strokes', () => {
  const sketch = drawRows([100]);
  sketch.updatePen({color: '#C93B35', size: 14});
  sketch.addStroke(buildRow(200));
  const reopened = DrawingSketch.create();
  reopened.loadAttachment(sketch.attachment_fields);
  expect(reopened.strokes).toMatchObject(
    sketch.strokes.map(({id, ...fields}) => fields),
  );
});

test.each([null, '{', '[]', '{"width":0,"height":0,"strokes":[]}'])(
  'refuses to edit strokesJson %j',
  strokesJson => {
    expect(() => DrawingSketch.create().loadAttachment({strokesJson})).toThrow(
      'no longer edited',
    );
  },
);
