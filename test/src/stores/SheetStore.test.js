import {SheetStore} from '../../../src/stores/SheetStore';

const TestSheet = () => null;

test('opening the top sheet again adds no second copy', async () => {
  const sheets = SheetStore.create();
  sheets.open(TestSheet, {title: 'Move to'});

  expect(await sheets.open(TestSheet, {title: 'Move to'})).toBeUndefined();
  expect(sheets.stack).toHaveLength(1);
});

test('the same component with another title opens above it', () => {
  const sheets = SheetStore.create();
  sheets.open(TestSheet, {title: 'Move to'});
  sheets.open(TestSheet, {title: 'Import into'});

  expect(sheets.stack).toHaveLength(2);
});
