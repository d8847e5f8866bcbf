import { addCapture, isLost, type JobCapture, type MediaView } from '@field-service/client';
import type { FieldDef } from '@field-service/domain';
import { Image } from 'expo-image';
import Trash2 from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AudioPlayer } from '../../capture/audio-player';
import { Button, Confirm, Notice, useColors } from '../../capture/controls';
import { useForm, useFormState } from '../form-context';

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 4 / 3, borderRadius: 4 },
  signature: { maxWidth: 200, aspectRatio: 3 / 2 },
});

function EvidenceFile({ media, label }: { media: MediaView; label: string }): ReactNode {
  const { useFileUri } = useForm();
  const uri = useFileUri(media);
  const { desk } = useColors();
  if (media.kind === 'voice') return <AudioPlayer uri={uri} durationS={media.durationS ?? 0} />;
  return (
    <Image
      source={uri}
      accessibilityLabel={label}
      cachePolicy="none"
      style={[styles.picture, media.kind === 'signature' && styles.signature, { backgroundColor: desk }]}
    />
  );
}

/** A photo, signature or voice note that an answer lists. */
export function Evidence({ id, label }: { id: string; label: string }): ReactNode {
  const { t } = useTranslation('form');
  const media = useFormState(({ view }) => view?.media.get(id));
  return media && !isLost(media) ? (
    <EvidenceFile media={media} label={label} />
  ) : (
    <Notice tone="danger" text={t('lost.field')} />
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
      <Button kind="plain" iconOnly icon={Trash2} label={t('remove.action')} onPress={() => setAsking(true)} />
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
    return addCapture(phone, jobId, key, capture, replaces);
  };
}
