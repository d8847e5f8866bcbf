import type { JobView, MediaView } from '@field-service/client';
import { type FieldDef, mediaIdsOf, optionLabel, pointOf, readValue } from '@field-service/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales/formats';
import { useFileUri, useLive } from '../../session';
import { Loaded, Row, space, Text } from '../../ui';
import { AudioPlayer } from '../capture/audio-player';
import { FixReading } from '../capture/gps-sheet';
import { Photo } from '../evidence/photo';
import { PhotoViewer } from '../evidence/photo-viewer';
import { FlagStamps } from './flag-stamp';

function Recording({ item }: { item: MediaView }): ReactElement {
  return <Loaded from={useFileUri(item)}>{(uri) => <AudioPlayer uri={uri} durationS={item.durationS ?? 0} />}</Loaded>;
}

function Picture({ item, label }: { item: MediaView; label: string }): ReactElement {
  const { t } = useTranslation('qc');
  const [open, setOpen] = useState(false);
  const place = pointOf(item);
  return (
    <View style={styles.picture}>
      <Pressable role="button" aria-label={t('enlarge', { label })} onPress={() => setOpen(true)}>
        <Photo file={item} label={label} fit="contain" style={styles.photo} />
      </Pressable>
      {(item.kind === 'before' || item.kind === 'after') && <Text variant="caption">{t(item.kind)}</Text>}
      <Text variant="small" color="quiet">
        {useFormats().dateTime(item.capturedAt)}
      </Text>
      {place && <Text variant="small" color="quiet">{`${place.lat.toFixed(4)}, ${place.lng.toFixed(4)}`}</Text>}
      {open && <PhotoViewer file={item} label={label} onClose={() => setOpen(false)} />}
    </View>
  );
}

function OutletName({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('form');
  const outlet = useLive(({ store }) => store.observe(['outlets'], () => store.get('outlets', id)), [id]);
  return (
    <Loaded from={outlet}>
      {(found) => (
        <Text variant="strong" color="ink">
          {found?.name ?? t('outlet.unknown')}
        </Text>
      )}
    </Loaded>
  );
}

export function ReviewedAnswer({ view, field }: { view: JobView; field: FieldDef }): ReactElement {
  const { t } = useTranslation('qc');
  const formats = useFormats();
  const label = formats.words(field.label);
  const value = view.form.answers[field.key];
  const fix = field.kind === 'gps' ? readValue('gps', value) : null;
  const files = mediaIdsOf(field, value).flatMap((id) => view.media.get(id) ?? []);

  function inWords(): string | undefined {
    if (value === null) return t('unanswered');
    if (field.kind === 'signature') return readValue('signature', value)?.signerName;
    if (field.options)
      return [value]
        .flat()
        .map((option) => optionLabel(field, String(option), formats.locale))
        .join('\n');
    if (typeof value === 'boolean') return t(value ? 'ticked' : 'unanswered');
    if (typeof value === 'number') return `${formats.number(value)} ${field.unit ?? ''}`;
    return field.kind === 'text' ? String(value) : undefined;
  }

  return (
    <Row>
      <Text variant="small" color="quiet">
        {label}
      </Text>
      {inWords() ? (
        <Text variant="strong" color="ink">
          {inWords()}
        </Text>
      ) : null}
      {field.kind === 'outlet' && typeof value === 'string' && <OutletName id={value} />}
      {fix && <FixReading fix={fix} pin={null} />}
      {field.kind === 'voice'
        ? files.map((item) => <Recording key={item.id} item={item} />)
        : files.length > 0 && (
            <View style={styles.pictures}>
              {files.map((item) => (
                <Picture key={item.id} item={item} label={label} />
              ))}
            </View>
          )}
      <FlagStamps flags={view.flags.filter((flag) => flag.fieldKey === field.key)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  picture: { width: '48%' },
  photo: { aspectRatio: 4 / 3 },
});
