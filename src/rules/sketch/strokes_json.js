// An attachment's `strokesJson`. It is validated on reading, because it can
// come from an archive or from another user.
import * as v from 'valibot';
import {UserError} from '../user_error';
import {addDerivedFields} from './strokes';

const MAX_MAGNITUDE = 1e5;

const createRangeSchema = minimum =>
  v.pipe(v.number(), v.minValue(minimum), v.maxValue(MAX_MAGNITUDE));
const COORDINATE_SCHEMA = createRangeSchema(-MAX_MAGNITUDE);
const POSITIVE_SCHEMA = createRangeSchema(1 / MAX_MAGNITUDE);
const POINT_SCHEMA = v.tuple([COORDINATE_SCHEMA, COORDINATE_SCHEMA]);

const STROKES_JSON_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    width: POSITIVE_SCHEMA,
    height: POSITIVE_SCHEMA,
    strokes: v.array(
      v.object({
        color: v.pipe(v.string(), v.hexColor()),
        size: POSITIVE_SCHEMA,
        origin: POINT_SCHEMA,
        scale: POSITIVE_SCHEMA,
        points: v.pipe(v.array(POINT_SCHEMA), v.nonEmpty()),
      }),
    ),
  }),
);

export function serializeStrokes(strokes, {width, height}) {
  return JSON.stringify({
    width,
    height,
    strokes: strokes.map(({id, path, bounds, ...storedFields}) => storedFields),
  });
}

/** Returns the strokes, and the size of the canvas that they were saved on. */
export function parseStrokes(strokesJson) {
  const {success, output} = v.safeParse(STROKES_JSON_SCHEMA, strokesJson);
  if (!success) {
    throw new UserError('This picture can be viewed, but no longer edited.');
  }
  const {strokes, ...size} = output;
  return {size, strokes: strokes.map(addDerivedFields)};
}
