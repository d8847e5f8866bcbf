import type { Fault, FieldDef } from '@field-service/domain';
import { useTranslation } from 'react-i18next';

export function useFaultText(): (field: FieldDef, fault: Fault) => string {
  const { t } = useTranslation('form');
  return (field, { code, limit }) => t(`fault.${code}`, { context: field.kind, limit, count: limit });
}
