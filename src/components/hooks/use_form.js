import {useFormik} from 'formik';
import mapValues from 'lodash/mapValues';
import * as v from 'valibot';

/** Formik with a valibot `schema`; `onSubmit` receives the schema's output. */
export function useForm({schema, initialValues, onSubmit}) {
  const form = useFormik({
    initialValues,
    validate(values) {
      const {issues} = v.safeParse(schema, values);
      return issues ? mapValues(v.flatten(issues).nested, 0) : {};
    },
    onSubmit: async (values, helpers) =>
      onSubmit(v.parse(schema, values), helpers),
  });
  // A busy button is disabled, but the keyboard's return key is not.
  return {...form, submitForm: () => form.isSubmitting || form.submitForm()};
}
