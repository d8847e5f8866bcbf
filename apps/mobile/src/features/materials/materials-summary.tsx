import type { MaterialsView, MediaView } from '@field-service/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales/formats';
import { Fact, layout, Row, Section, Text } from '../../ui';
import { CaptionedPicture } from '../evidence/evidence';

export type MaterialsWithPhoto = MaterialsView & { photo: MediaView | null };

/** For reading: to the author once it is submitted, and to the reviewer. */
export function MaterialsSummary({ sheet }: { sheet: MaterialsWithPhoto }): ReactElement {
  const { t } = useTranslation('materials');
  const formats = useFormats();
  return (
    <Section title={t('common:tabs.materials')}>
      {[...sheet.lines.entries()].map(([place, { name, qty, unit }]) => (
        <Row key={place}>
          <View style={layout.spread}>
            <Text style={styles.name}>{name}</Text>
            <Text variant="strong" color="ink">{`${formats.number(Number(qty))} ${unit}`}</Text>
          </View>
        </Row>
      ))}
      {sheet.note ? <Fact label={t('note')} value={sheet.note} /> : null}
      {sheet.photo && (
        <Row>
          <CaptionedPicture file={sheet.photo} label={t('photo')} />
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
