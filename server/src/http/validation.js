import * as v from 'valibot';
import {HttpError} from './errors.js';

/** Returns the output of `schema`, or throws a 400 for the first issue. */
export function parseInput(schema, input) {
  const {output, issues} = v.safeParse(schema, input, {
    abortEarly: true,
    message: 'The request has a missing or invalid value.',
  });
  if (issues) {
    throw new HttpError(400, 'invalid_request', issues[0].message, {
      field: v.getDotPath(issues[0]) ?? undefined,
    });
  }
  return output;
}
