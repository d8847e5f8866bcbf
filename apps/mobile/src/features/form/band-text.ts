import type { FieldDef } from '@field-service/domain';
import { useTranslation } from 'react-i18next';

/** Words a reading's normal range, or with `isOutside` the warning that it was missed. */
export function useBandText(): (field: FieldDef, band: { min?: number; max?: number }, isOutside?: boolean) => string {
  const { t } = useTranslation('form');
  return ({ unit = '' }, { min, max }, isOutside) =>
    t(min === undefined ? 'number.atMost' : max === undefined ? 'number.atLeast' : 'number.between', {
      min,
      max,
      unit,
      context: isOutside ? 'outside' : undefined,
    });
}
