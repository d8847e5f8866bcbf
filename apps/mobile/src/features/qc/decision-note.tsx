import { SECOND } from '@field-service/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { Banner } from '../../ui';
import { lastDecision } from './queue-state';

const SHOWN_MS = 8 * SECOND;

/** It belongs under a screen's content, where its coming and going moves nothing from under the thumb. */
export function DecisionNote(): ReactNode {
  const decision = useSyncExternalStore(lastDecision.subscribe, lastDecision.get);
  useEffect(() => {
    if (!decision.words) return;
    const timer = setTimeout(() => lastDecision.update({ words: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [decision]);
  return decision.words ? <Banner pinned tone="info" icon={CircleCheck} message={decision.words} /> : null;
}
