import type { RemoteFile } from '@field-service/client';
import { pointOf, showPoint } from '@field-service/domain';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales/formats';
import { useFileUri } from '../../session';
import { Sheet, Text } from '../../ui';
import { AudioPlayer } from '../capture/audio-player';
import { Photo } from './photo';
import { useZoom, ZoomButtons, ZoomedPhoto } from './zoom';

type Shown = RemoteFile & { capturedAt: number; lat?: number | null; lng?: number | null };

function PhotoViewer({ file, label, onClose }: { file: RemoteFile; label: string; onClose(): void }): ReactElement {
  const zoom = useZoom();
  return (
    <Sheet wide scroll={false} title={label} onClose={onClose} actions={<ZoomButtons zoom={zoom} />}>
      <ZoomedPhoto file={file} label={label} zoom={zoom} />
    </Sheet>
  );
}

/** A thumbnail that opens to fill the screen. */
export function Picture({ file, label }: { file: RemoteFile; label: string }): ReactElement {
  const { t } = useTranslation('qc');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('enlarge', { label })}
        onPress={() => setOpen(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Photo small file={file} label={label} fit="contain" style={styles.photo} />
      </Pressable>
      {open && <PhotoViewer file={file} label={label} onClose={() => setOpen(false)} />}
    </>
  );
}

/** A picture with when and where it was taken. It takes half its row, unless `whole`. */
export function CaptionedPicture({
  file,
  label,
  caption,
  whole,
}: {
  file: Shown;
  label: string;
  caption?: string;
  whole?: boolean;
}): ReactElement {
  const place = pointOf({ lat: null, lng: null, ...file });
  return (
    <View style={[styles.half, whole && { width: '100%' }]}>
      <Picture file={file} label={label} />
      {caption ? <Text variant="caption">{caption}</Text> : null}
      <Text variant="small" color="quiet">
        {useFormats().dateTime(file.capturedAt)}
      </Text>
      {place && (
        <Text variant="small" color="quiet">
          {showPoint(place)}
        </Text>
      )}
    </View>
  );
}

export function Recording({ file, durationS }: { file: RemoteFile; durationS: number | null }): ReactElement {
  const { t } = useTranslation();
  const uri = useFileUri(file);
  return (
    <View>
      <AudioPlayer uri={uri.state === 'ready' ? uri.value : null} durationS={durationS ?? 0} />
      {uri.state === 'failed' && (
        <Text variant="small" color="quiet">
          {t('photoUnavailable')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  half: { width: '48%', maxWidth: 320 },
  photo: { aspectRatio: 4 / 3 },
  pressed: { opacity: 0.7 },
});
