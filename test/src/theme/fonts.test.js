import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {openSync} from 'fontkit';
import {FONTS, getFontFaces, getFontStyle} from '../../../src/theme/fonts';
import {FONT_DIRECTORY} from '../../support/services/style';

test('at least 12 families are bundled', () => {
  expect(FONTS.length).toBeGreaterThanOrEqual(12);
});

test('assets/fonts holds exactly the files that the families use', () => {
  const fileNames = readdirSync(FONT_DIRECTORY).filter(
    name => name !== 'licences',
  );
  const faces = FONTS.flatMap(({id}) => getFontFaces(id));

  expect(fileNames.sort()).toEqual(faces.map(face => face.fileName).sort());
});

describe.each(FONTS)('$name', ({id, filePrefix}) => {
  const faces = getFontFaces(id);
  const openFont = ({fileName}) =>
    openSync(path.join(FONT_DIRECTORY, fileName));

  test.each(faces)('selects $fileName by its PostScript name alone', face => {
    expect(getFontStyle(id, face)).toEqual({
      fontFamily: openFont(face).postscriptName,
    });
  });

  test.each(faces)('$fileName has its weight and slant', face => {
    const {usWeightClass, fsSelection} = openFont(face)['OS/2'];

    expect(face).toMatchObject({
      isBold: usWeightClass >= 600,
      isItalic: fsSelection.italic,
    });
  });

  test('ships with its license', () => {
    const licencePath = path.join(
      FONT_DIRECTORY,
      'licences',
      `${filePrefix}.txt`,
    );

    expect(readFileSync(licencePath, 'utf8')).toMatch(/SIL Open Font License/);
  });
});

test('the system font is styled by fontWeight and fontStyle', () => {
  expect(getFontStyle('system', {isBold: true, isItalic: true})).toEqual({
    fontFamily: 'System',
    fontWeight: 'bold',
    fontStyle: 'italic',
  });
});

test('a family with small letters is drawn larger', () => {
  expect(getFontStyle('caveat', {fontSize: 20}).fontSize).toBe(27);
});
