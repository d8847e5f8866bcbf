import { addCapture, isLost, type JobCapture } from '@field-service/client';
import type { FieldDef } from '@field-service/domain';
import Trash2 from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Confirm, FieldError, IconButton } from '../../../ui';
import { Picture, Recording } from '../../evidence/evidence';
import { useForm, useFormState } from '../form-context';

const styles = StyleSheet.create({ signature: { maxWidth: 200 } });

/** A photo, signature or voice note that an answer lists. */
export function Evidence({ id, label }: { id: string; label: string }): ReactNode {
  const { t } = useTranslation('form');
  const media = useFormState(({ view }) => view?.media.get(id));
  if (!media || isLost(media)) return <FieldError message={t('lost.field')} />;
  if (media.kind === 'voice') return <Recording file={media} durationS={media.durationS} />;
  return (
    <View style={media.kind === 'signature' && styles.signature}>
      <Picture file={media} label={label} />
    </View>
  );
}

export function RemoveButton({ onRemove }: { onRemove(): void }): ReactNode {
  const { t } = useTranslation('form');
  const [asking, setAsking] = useState(false);
  function remove(): void {
    setAsking(false);
    onRemove();
  }
  return (
    <>
      <IconButton icon={Trash2} label={t('remove.action')} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={t('remove.title')}
          message={t('remove.message')}
          yes={t('remove.action')}
          no={t('remove.keep')}
          onYes={remove}
          onNo={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function useKeepCapture({ key }: FieldDef): (capture: JobCapture, replaces?: string) => Promise<unknown> {
  const { phone, jobId, draft } = useForm();
  return async (capture, replaces) => {
    // A removal that is saved after the capture would take the capture with it.
    if (!(await draft.save())) throw draft.get().failure;
    await addCapture(phone, jobId, key, capture, replaces);
    // The sheet closes next, and a quick Next must not find the field still empty.
    await draft.catchUp();
  };
}
