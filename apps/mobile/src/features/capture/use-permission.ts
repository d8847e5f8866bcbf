import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

export type Permission = { state: 'asking' | 'granted' | 'denied'; askAgain(): void };

/** Asks at once. After a refusal it looks again, without asking, whenever the user comes back from the settings. */
export function usePermission(ask: () => Promise<boolean>, look: () => Promise<{ granted: boolean }>): Permission {
  const [state, setState] = useState<Permission['state']>('asking');
  const askAgain = useCallback(() => {
    setState('asking');
    ask().then(
      (granted) => setState(granted ? 'granted' : 'denied'),
      () => setState('denied'),
    );
  }, [ask]);
  useEffect(askAgain, [askAgain]);
  useEffect(() => {
    if (state !== 'denied') return;
    const returning = AppState.addEventListener('change', (app) => {
      if (app === 'active') void look().then(({ granted }) => granted && setState('granted'), askAgain);
    });
    return () => returning.remove();
  }, [state, look, askAgain]);
  return { state, askAgain };
}
