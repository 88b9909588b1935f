import {useEffect, useRef} from 'react';
import {getUserMessage} from '../../rules/user_error';
import {useForm} from '../hooks/use_form';
import {useStores} from '../hooks/use_stores';

/**
 * useForm for input that the server validates. A rejection appears beside the
 * field that it names, and any other failure becomes `form.status`.
 */
export function useServerForm({onSubmit, ...options}) {
  const {toasts} = useStores();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useForm({
    ...options,
    async onSubmit(values, {setFieldError, setStatus}) {
      setStatus(undefined);
      try {
        await onSubmit(values);
      } catch (error) {
        if (!isMountedRef.current) {
          toasts.showError(error);
        } else if (error.field in values) {
          setFieldError(error.field, error.message);
        } else {
          setStatus(getUserMessage(error));
        }
      }
    },
  });
}
