import { type Live, observeOutlet, observeOutletMatches } from '@field-service/client';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Input, LinkRow, layout, Notice, Sheet, Text } from '../../capture/controls';
import { type FieldProps, useAnswer, useForm, useFormState } from '../form-context';
import { SheetAnswer } from './sheet-fields';

/** Undefined while loading, and null if it cannot be read. */
function useLive<Value>(live: Live<Value>): Value | null | undefined {
  const [value, setValue] = useState<Value | null>();
  useEffect(() => live.subscribe(setValue, () => setValue(null)), [live]);
  return value;
}

export function OutletName({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('form');
  const { phone } = useForm();
  const outlet = useLive(useMemo(() => observeOutlet(phone, id), [phone, id]));
  if (outlet === null) return <Text color="quiet">{t('outlet.unknown')}</Text>;
  return (
    <View>
      <Text kind="label" color="ink">
        {outlet?.name}
      </Text>
      <Text kind="small" color="quiet">
        {outlet?.addressText}
      </Text>
    </View>
  );
}

function OutletSheet({
  title,
  onPick,
  onClose,
}: {
  title: string;
  onPick(id: string): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('form');
  const { phone } = useForm();
  const [search, setSearch] = useState('');
  const ownId = useFormState(({ view }) => view?.outlet.id ?? '');
  const outlets = useLive(useMemo(() => observeOutletMatches(phone, search, ownId), [phone, search, ownId]));
  function pick(id: string): void {
    onPick(id);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={layout.padded}>
        <Input
          aria-label={t('outlet.search')}
          placeholder={t('outlet.search')}
          value={search}
          onChangeText={setSearch}
          inputMode="search"
          autoCorrect={false}
        />
        {outlets !== undefined && !outlets?.length && <Notice text={t('outlet.none')} />}
      </View>
      <ScrollView keyboardShouldPersistTaps="handled">
        {outlets?.map(({ id, name, code, addressText }) => (
          <LinkRow key={id} title={name} detail={`${code} · ${addressText}`} onPress={() => pick(id)} />
        ))}
      </ScrollView>
    </Sheet>
  );
}

export function OutletField({ field, label }: FieldProps): ReactNode {
  const [value, setValue] = useAnswer('outlet', field);
  return (
    <SheetAnswer
      kind="outlet"
      icon={Store}
      onRemove={() => setValue(null)}
      sheet={(close) => <OutletSheet title={label} onPick={setValue} onClose={close} />}
    >
      {value && <OutletName id={value} />}
    </SheetAnswer>
  );
}
