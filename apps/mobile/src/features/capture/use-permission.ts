import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { ensurePermission, getPermission, type Sensor } from '../../platform/permissions';

type Permission = { state: 'asking' | 'granted' | 'denied'; askAgain(): void };

/** Asks at once. After a refusal it looks again, without asking, whenever the user comes back from the settings. */
export function usePermission(sensor: Sensor): Permission {
  const [state, setState] = useState<Permission['state']>('asking');
  const askAgain = useCallback(() => {
    setState('asking');
    ensurePermission(sensor).then(
      (granted) => setState(granted ? 'granted' : 'denied'),
      () => setState('denied'),
    );
  }, [sensor]);

  useEffect(askAgain, [askAgain]);
  useEffect(() => {
    if (state !== 'denied') return;
    const returning = AppState.addEventListener('change', async (app) => {
      if (app === 'active' && (await getPermission(sensor)) === 'granted') setState('granted');
    });
    return () => returning.remove();
  }, [state, sensor]);

  return { state, askAgain };
}
