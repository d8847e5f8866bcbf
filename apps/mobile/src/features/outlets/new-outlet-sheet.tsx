import { type NewOutlet, observeRegions } from '@field-service/client';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Fix } from '../../platform/location';
import { useLive, useUser } from '../../session';
import { Banner, Button, ChoiceRow, Row, Scroller, Section, TextField } from '../../ui';
import { CaptureSheet } from '../capture/capture-sheet';
import { FixReading } from '../capture/fix-reading';
import { GpsSheet } from '../capture/gps-sheet';

/** Asks for an outlet that is not on the list. It is saved with its first job. */
export function NewOutletSheet({
  name: sought,
  onDone,
  onClose,
}: {
  name: string;
  onDone(outlet: NewOutlet): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('jobs');
  const regions = useLive(observeRegions);
  const [outlet, setOutlet] = useState({ name: sought, addressText: '', regionId: useUser().regionIds[0] ?? '' });
  const [fix, setFix] = useState<Fix | null>(null);
  const [locating, setLocating] = useState(false);
  const [tried, setTried] = useState(false);
  const nameless = outlet.name.trim() === '';

  async function keep(): Promise<boolean> {
    setTried(true);
    if (!nameless)
      onDone({
        ...outlet,
        pin: fix && !fix.mocked ? { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM } : null,
      });
    return false;
  }

  return (
    <CaptureSheet
      title={t('unplanned.addOutlet')}
      onClose={onClose}
      holdsCapture={outlet.name !== sought || outlet.addressText !== '' || fix !== null}
      keep={{ label: t('form:next'), run: keep }}
    >
      <Scroller>
        <Row>
          <TextField
            label={t('unplanned.name')}
            value={outlet.name}
            maxLength={200}
            autoCapitalize="words"
            error={tried && nameless ? t('form:fault.required') : null}
            onChangeText={(name) => setOutlet({ ...outlet, name })}
          />
        </Row>
        <Row>
          <TextField
            multiline
            label={t('detail.address')}
            value={outlet.addressText}
            maxLength={500}
            onChangeText={(addressText) => setOutlet({ ...outlet, addressText })}
          />
        </Row>
        <Row>
          {fix?.mocked ? (
            <Banner tone="waiting" message={t('unplanned.mockedPin')} />
          ) : (
            fix && <FixReading fix={fix} pin={null} />
          )}
          <Button
            kind="secondary"
            icon={LocateFixed}
            label={t(fix ? 'form:gps.again' : 'form:gps.add')}
            onPress={() => setLocating(true)}
          />
        </Row>
        {regions.state === 'ready' && regions.value.length > 1 && (
          <Section title={t('qc:region')}>
            {regions.value.map(({ id, name }) => (
              <ChoiceRow
                key={id}
                label={name}
                chosen={id === outlet.regionId}
                onPress={() => setOutlet({ ...outlet, regionId: id })}
              />
            ))}
          </Section>
        )}
      </Scroller>
      {locating && (
        <GpsSheet
          title={t('form:gps.add')}
          pin={null}
          onCapture={async (found) => setFix(found)}
          onClose={() => setLocating(false)}
        />
      )}
    </CaptureSheet>
  );
}
