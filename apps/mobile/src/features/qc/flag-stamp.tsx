import type { Flag } from '@field-service/domain';
import FlagIcon from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../locales/formats';
import { layout, Stamp } from '../../ui';

/** Each flag with its reason in words; `brief` names only the kinds, each once. */
export function FlagStamps({ flags, brief }: { flags: Flag[]; brief?: boolean }): ReactElement | null {
  const { t } = useTranslation('qc');
  const { number } = useFormats();
  const detailsOf = (flag: Flag): Record<string, unknown> =>
    Object.fromEntries(
      Object.entries('match' in flag ? flag.match : flag).map(([name, value]) => [
        name,
        typeof value === 'number' ? number(value) : value,
      ]),
    );
  const labels = flags.map((flag) =>
    brief ? t(`kind.${flag.code}`) : t(`flag.${flag.code}`, { replace: detailsOf(flag) }),
  );
  if (labels.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {[...new Set(labels)].map((label) => (
        <Stamp key={label} tone="waiting" icon={FlagIcon} label={label} />
      ))}
    </View>
  );
}
