import { toAsciiDigits } from '@field-service/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, layout, Text, TextField } from '../../ui';

export function Pager({
  page,
  pages,
  onChange,
}: {
  page: number;
  pages: number;
  onChange(page: number): void;
}): ReactElement {
  const { t } = useTranslation('documents');
  const [typed, setTyped] = useState<string | null>(null);

  function jump(text: string): void {
    const wanted = Number(toAsciiDigits(text));
    setTyped(text);
    if (Number.isInteger(wanted) && wanted >= 1 && wanted <= pages) onChange(wanted);
  }

  function turn(by: number): void {
    setTyped(null);
    onChange(page + by);
  }

  return (
    <View style={[layout.row, styles.pager]}>
      <IconButton label={t('previous')} icon={ChevronLeft} disabled={page === 1} onPress={() => turn(-1)} />
      <View style={layout.fill}>
        <TextField
          hideLabel
          selectTextOnFocus
          label={t('page')}
          inputMode="numeric"
          value={typed ?? String(page)}
          onChangeText={jump}
          onBlur={() => setTyped(null)}
          end={<Text color="quiet">{`/ ${pages} `}</Text>}
        />
      </View>
      <IconButton label={t('next')} icon={ChevronRight} disabled={page === pages} onPress={() => turn(1)} />
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, maxWidth: 280, marginHorizontal: 'auto' } });
