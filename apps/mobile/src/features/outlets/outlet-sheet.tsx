import { observeOutletMatches } from '@field-service/client';
import type { Outlet } from '@field-service/domain';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLive } from '../../session';
import { Banner, LinkRow, Loaded, layout, Scroller, Section, Sheet, TextField } from '../../ui';

type Props = {
  title: string;
  exceptId?: string;
  onPick(outlet: Outlet): void;
  onClose(): void;
  /** Stands above the outlets, and is told what is being searched for. */
  header?: (search: string) => ReactNode;
};

export function OutletSheet({ title, exceptId = '', onPick, onClose, header }: Props): ReactElement {
  const { t } = useTranslation('form');
  const [search, setSearch] = useState('');
  const sought = useDeferredValue(search);
  const outlets = useLive((phone) => observeOutletMatches(phone, sought, exceptId), [sought, exceptId]);
  return (
    <Sheet scroll={false} title={title} onClose={onClose}>
      <View style={layout.padded}>
        <TextField
          hideLabel
          icon={Search}
          label={t('outlet.search')}
          placeholder={t('outlet.search')}
          value={search}
          onChangeText={setSearch}
          inputMode="search"
          autoCorrect={false}
        />
      </View>
      <Scroller>
        {header?.(sought)}
        <Section title={header && t('jobs:unplanned.outlets')}>
          <Loaded from={outlets}>
            {(found) =>
              found.length === 0 ? (
                <Banner tone="info" message={t('outlet.none')} />
              ) : (
                found.map((outlet) => (
                  <LinkRow
                    key={outlet.id}
                    title={outlet.name}
                    detail={[outlet.code, outlet.addressText].filter(Boolean).join(' · ')}
                    onPress={() => onPick(outlet)}
                  />
                ))
              )
            }
          </Loaded>
        </Section>
      </Scroller>
    </Sheet>
  );
}
