import type { Flag } from '@field-service/domain';
import FlagIcon from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stamp } from '../../ui';

export function FlagStamps({ flags }: { flags: Flag[] }): ReactElement[] {
  const { t } = useTranslation('qc');
  return flags.map((flag) => (
    <Stamp
      key={JSON.stringify(flag)}
      tone="waiting"
      icon={FlagIcon}
      label={t(`flag.${flag.code}`, { replace: flag })}
    />
  ));
}
