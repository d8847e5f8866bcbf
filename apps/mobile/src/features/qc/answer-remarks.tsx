import { type JobView, observeOutlet } from '@field-service/client';
import { answerByRole, type FieldDef, pointOf, readValue } from '@field-service/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales/formats';
import { useLive } from '../../session';
import { Banner, layout, Row, Section, space, Text } from '../../ui';
import { AnswerValue } from '../evidence/answer-value';
import { CaptionedPicture } from '../evidence/evidence';
import { PlaceMap } from '../maps/place-map';
import { FlagStamps } from './flag-stamp';

function CapturedPlace({ view, field }: { view: JobView; field: FieldDef }): ReactNode {
  const toDestination = field.role === 'destination_gps';
  const outletId = toDestination ? (readValue('outlet', answerByRole(view.form, 'destination')) ?? '') : view.outlet.id;
  const outlet = useLive((phone) => observeOutlet(phone, outletId), [outletId]);
  const fix = readValue('gps', view.form.answers[field.key]);
  return fix && outlet.state === 'ready' && <PlaceMap pin={pointOf(outlet.value)} fix={fix} />;
}

/** What a reviewer is shown under an answer: its map, its flags, a photo that it repeats, and what it was last time. */
export function AnswerRemarks({
  view,
  field,
  changed,
}: {
  view: JobView;
  field: FieldDef;
  changed: boolean;
}): ReactElement {
  const { t } = useTranslation('qc');
  const label = useFormats().words(field.label);
  const flags = view.flags.filter(({ fieldKey }) => fieldKey === field.key);
  const { status } = view.job;
  // A returned job's notes are those of this very round, and are shown with its decision.
  const asked = status === 'returned' ? undefined : view.fieldNotes[field.key];
  const askedTitle = changed || status !== 'submitted' ? 'asked' : 'askedUnchanged';
  return (
    <>
      {field.kind === 'gps' && <CapturedPlace view={view} field={field} />}
      <FlagStamps flags={flags} />
      {flags.map((flag) => {
        const photo = flag.code === 'reused_photo' && view.media.get(flag.mediaId);
        return (
          photo && (
            <View key={photo.id} style={layout.wrap}>
              <CaptionedPicture file={photo} label={label} caption={t('thisJob')} />
              <CaptionedPicture file={flag.match} label={flag.match.outletName} caption={flag.match.outletName} />
            </View>
          )
        );
      })}
      {asked && <Banner tone="neutral" icon={Undo2} title={t(askedTitle)} message={asked} />}
    </>
  );
}

/** A resubmission's changes, each with the old answer beside the new. */
export function Changes({ view, keys }: { view: JobView; keys: string[] }): ReactElement {
  const { t } = useTranslation('qc');
  const { words } = useFormats();
  return (
    <Section title={t('changes')}>
      {keys.length === 0 && (
        <Row>
          <Text color="quiet">{t('noChanges')}</Text>
        </Row>
      )}
      {view.form.fields
        .filter(({ key }) => keys.includes(key))
        .map((field) => (
          <View key={field.key} testID={`change-${field.key}`}>
            <Row>
              <Text variant="strong">{words(field.label)}</Text>
              <View style={styles.pair}>
                {(
                  [
                    ['was', view.earlierAnswers],
                    ['now', view.form.answers],
                  ] as const
                ).map(([side, answers]) => (
                  <View key={side} style={layout.fill}>
                    <Text variant="caption" color="quiet">
                      {t(side)}
                    </Text>
                    <AnswerValue narrow field={field} value={answers?.[field.key]} media={view.media} />
                  </View>
                ))}
              </View>
            </Row>
          </View>
        ))}
    </Section>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: space.m } });
