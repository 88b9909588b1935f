import * as v from 'valibot';
import {isWithinLength} from './graphemes';
import {MAX_FOLDER_NAME_LENGTH} from './limits';

/** Only the name is typed; the form's other fields pass through. */
export const FOLDER_FORM_SCHEMA = v.looseObject({
  name: v.pipe(
    v.string(),
    v.transform(name => name.replace(/\s+/g, ' ').trim()),
    v.nonEmpty('Give the folder a name.'),
    v.check(
      name => isWithinLength(name, MAX_FOLDER_NAME_LENGTH),
      `A name can have up to ${MAX_FOLDER_NAME_LENGTH} characters.`,
    ),
  ),
});
