import { answerByRole, pointOf } from '@field-service/domain';
import type { LucideIcon } from 'lucide-react-native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Mic from 'lucide-react-native/icons/mic';
import Signature from 'lucide-react-native/icons/signature';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, layout, Text } from '../../../ui';
import { FixReading } from '../../capture/fix-reading';
import { GpsSheet } from '../../capture/gps-sheet';
import { SignatureSheet } from '../../capture/signature-sheet';
import { VoiceSheet } from '../../capture/voice-sheet';
import { type FieldProps, useAnswer, useForm, useFormState } from '../form-context';
import { Evidence, RemoveButton, useKeepCapture } from './evidence';

type OpenerProps = {
  kind: 'signature' | 'voice' | 'gps' | 'outlet';
  icon: LucideIcon;
  /** The answer as it is shown, if there is one. */
  children: ReactNode;
  onRemove(): void;
  sheet(close: () => void): ReactNode;
};

/** An answer that is given on a sheet of its own. */
export function SheetAnswer({ kind, icon, children, onRemove, sheet }: OpenerProps): ReactNode {
  const { t } = useTranslation('form');
  const [open, setOpen] = useState(false);
  return (
    <>
      {children}
      <View style={layout.row}>
        <Button
          kind="secondary"
          icon={icon}
          label={t(children ? `${kind}.again` : `${kind}.add`)}
          onPress={() => setOpen(true)}
          style={layout.fill}
        />
        {children ? <RemoveButton onRemove={onRemove} /> : null}
      </View>
      {open && sheet(() => setOpen(false))}
    </>
  );
}

export function SignatureField({ field, label }: FieldProps): ReactNode {
  const { t } = useTranslation('form');
  const [value, setValue] = useAnswer('signature', field);
  const keep = useKeepCapture(field);
  return (
    <SheetAnswer
      kind="signature"
      icon={Signature}
      onRemove={() => setValue(null)}
      sheet={(close) => (
        <SignatureSheet title={label} lastName={value?.signerName ?? ''} onCapture={keep} onClose={close} />
      )}
    >
      {value?.mediaId && (
        <>
          <Evidence id={value.mediaId} label={label} />
          <Text color="ink">{t('signature.by', { name: value.signerName })}</Text>
        </>
      )}
    </SheetAnswer>
  );
}

export function VoiceField({ field, label }: FieldProps): ReactNode {
  const [value, setValue] = useAnswer('voice', field);
  const keep = useKeepCapture(field);
  return (
    <SheetAnswer
      kind="voice"
      icon={Mic}
      onRemove={() => setValue(null)}
      sheet={(close) => <VoiceSheet title={label} onCapture={keep} onClose={close} />}
    >
      {value?.[0] && <Evidence id={value[0]} label={label} />}
    </SheetAnswer>
  );
}

export function GpsField({ field, label }: FieldProps): ReactNode {
  const { phone } = useForm();
  const [value, setValue] = useAnswer('gps', field);
  // Only work at the job's own outlet is measured against its pin.
  const pin = useFormState(({ view, form }) =>
    field.role === 'destination_gps' || answerByRole(form, 'place') === 'workshop' ? null : pointOf(view?.outlet),
  );
  return (
    <SheetAnswer
      kind="gps"
      icon={LocateFixed}
      onRemove={() => setValue(null)}
      sheet={(close) => (
        <GpsSheet
          title={label}
          pin={pin}
          onCapture={async (fix) => setValue({ ...fix, capturedAt: phone.now() })}
          onClose={close}
        />
      )}
    >
      {value && <FixReading fix={value} pin={pin} />}
    </SheetAnswer>
  );
}
