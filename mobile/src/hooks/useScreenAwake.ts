import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';
import { useEffect } from 'react';
import { onForeground } from '@/services/foreground';

/** A browser gives the lock up whenever the page is hidden, and may refuse it. */
export function useScreenAwake(): void {
  useEffect(() => {
    const keepAwake = (): void => void activateKeepAwakeAsync().catch(noop);
    keepAwake();
    const stopWatching = onForeground(keepAwake);
    return () => {
      stopWatching();
      deactivateKeepAwake().catch(noop);
    };
  }, []);
}
