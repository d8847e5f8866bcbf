import { isLost, type MediaView, observeOutlet } from '@field-service/client';
import { answerText, type FieldDef, mediaIdsOf, readValue } from '@field-service/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../locales/formats';
import { useLive } from '../../session';
import { FieldError, Loaded, layout, Text } from '../../ui';
import { FixReading } from '../capture/fix-reading';
import { CaptionedPicture, Recording } from './evidence';

export function OutletName({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('form');
  return (
    <Loaded from={useLive((phone) => observeOutlet(phone, id), [id])}>
      {(outlet) => (
        <View>
          <Text variant="strong" color="ink">
            {outlet?.name ?? t('outlet.unknown')}
          </Text>
          {outlet?.addressText ? (
            <Text variant="small" color="quiet">
              {outlet.addressText}
            </Text>
          ) : null}
        </View>
      )}
    </Loaded>
  );
}

type Props = {
  field: FieldDef;
  value: unknown;
  media: ReadonlyMap<string, MediaView>;
  /** In half a row, where pictures stand one under another. */
  narrow?: boolean;
};

/** One answer, for reading: to its author before and after submitting, and to its reviewer. */
export function AnswerValue({ field, value, media, narrow }: Props): ReactElement {
  const { t } = useTranslation('form');
  const formats = useFormats();
  const label = formats.words(field.label);
  const fix = field.kind === 'gps' && readValue('gps', value);
  if (fix) return <FixReading fix={fix} pin={null} warns={false} />;
  if (field.kind === 'outlet' && typeof value === 'string') return <OutletName id={value} />;

  const ids = mediaIdsOf(field, value);
  const words =
    value === true
      ? t('review.ticked')
      : typeof value === 'number'
        ? `${formats.number(value)} ${field.unit ?? ''}`
        : answerText(field, value, formats.locale);
  if (!words && ids.length === 0) return <Text color="quiet">{t('review.unanswered')}</Text>;
  return (
    <>
      {words ? (
        <Text variant="strong" color="ink">
          {words}
        </Text>
      ) : null}
      {ids.length > 0 && (
        <View style={field.kind !== 'voice' && layout.wrap}>
          {ids.map((id) => {
            const item = media.get(id);
            if (!item || isLost(item)) return <FieldError key={id} message={t('lost.field')} />;
            if (item.kind === 'voice') return <Recording key={id} file={item} durationS={item.durationS} />;
            return (
              <CaptionedPicture
                whole={narrow}
                key={id}
                file={item}
                label={label}
                caption={field.kind === 'before_after' ? t(`photo.${item.kind}`) : undefined}
              />
            );
          })}
        </View>
      )}
    </>
  );
}
