// An attachment's `strokesJson`. It is validated on reading, because it can
// come from an archive or from another user.
import * as v from 'valibot';
import {UserError} from '../user_error';
import {addDerivedFields} from './strokes';

const MAX_MAGNITUDE = 1e5;

const createRangeSchema = minimum =>
  v.pipe(v.number(), v.minValue(minimum), v.maxValue(MAX_MAGNITUDE));
const CoordinateSchema = createRangeSchema(-MAX_MAGNITUDE);
const PositiveSchema = createRangeSchema(1 / MAX_MAGNITUDE);
const PointSchema = v.tuple([CoordinateSchema, CoordinateSchema]);

const StrokesJsonSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    width: PositiveSchema,
    height: PositiveSchema,
    strokes: v.array(
      v.object({
        color: v.pipe(v.string(), v.hexColor()),
        size: PositiveSchema,
        origin: PointSchema,
        scale: PositiveSchema,
        points: v.pipe(v.array(PointSchema), v.nonEmpty()),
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
  const {success, output} = v.safeParse(StrokesJsonSchema, strokesJson);
  if (!success) {
    throw new UserError('This picture can be viewed, but no longer edited.');
  }
  const {strokes, ...size} = output;
  return {size, strokes: strokes.map(addDerivedFields)};
}
