import { UNIT_FACTS, type UnitFacts } from '@field-service/domain';
import { capitalised, showDate } from '../ui/wording.ts';

const asTyped = (value: string): string => value;
const fromOptionKeys = (keys: string): string => capitalised(keys.replaceAll('_', ' '));

const FACTS: Record<keyof UnitFacts, [label: string, show: (value: string) => string]> = {
  installedOn: ['Installed', showDate],
  inServiceOn: ['In service since', showDate],
  agreement: ['Agreement', asTyped],
  lastServicedOn: ['Last serviced', showDate],
  condition: ['Condition', fromOptionKeys],
  brand: ['Brand', asTyped],
  configuration: ['Configuration', fromOptionKeys],
  grade: ['Grade', fromOptionKeys],
  refurbishedOn: ['Refurbished', showDate],
  missingSince: ['Missing since', showDate],
  whereabouts: ['Whereabouts', fromOptionKeys],
  retiredOn: ['Retired', showDate],
  replaces: ['Replaces', asTyped],
  replacedBy: ['Replaced by', asTyped],
};

/** A unit's facts in words, by label. */
export function describeFacts(facts: UnitFacts): Record<string, string> {
  return Object.fromEntries(
    UNIT_FACTS.flatMap((name) => {
      const [label, show] = FACTS[name];
      return facts[name] ? [[label, show(facts[name])]] : [];
    }),
  );
}
