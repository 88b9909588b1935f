import {reaction} from 'mobx';
import {useEffect} from 'react';
import useLatestCallback from 'use-latest-callback';
import {useStores} from '../hooks/use_stores';

/** Calls `onRequest(argument)` each time the view called `name` is requested. */
export function usePageRequest(name, onRequest) {
  const {page} = useStores().editor;
  const handleRequest = useLatestCallback(onRequest);
  useEffect(
    () =>
      reaction(
        () => page.request,
        request => request.name === name && handleRequest(request.argument),
      ),
    [handleRequest, name, page],
  );
}
