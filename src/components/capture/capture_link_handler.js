import {when} from 'mobx';
import {useEffect} from 'react';
import useLatestCallback from 'use-latest-callback';
import {parseCaptureLink} from '../../rules/capture';
import {useStores} from '../hooks/use_stores';
import {useQuickMemo} from './use_quick_memo';

/** Opens Quick Memo for capture links and the app icon's menu. */
export function CaptureLinkHandler() {
  const root = useStores();
  const openQuickMemo = useQuickMemo();
  const handleUrl = useLatestCallback(async url => {
    const initialValues = parseCaptureLink(url);
    if (initialValues) {
      await when(() => root.is_ready);
      openQuickMemo(initialValues);
    }
  });
  useEffect(() => root.services.links.subscribe(handleUrl), [handleUrl, root]);
  return null;
}
