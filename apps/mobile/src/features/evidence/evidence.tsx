import type { RemoteFile } from '@field-service/client';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFileUri } from '../../session';
import { Text, useIsWide } from '../../ui';
import { AudioPlayer } from '../capture/audio-player';
import { Photo } from './photo';
import { type CapturedFile, type LabelledPicture, PhotoViewer, WhenAndWhere } from './photo-viewer';

/** A thumbnail that opens to fill the screen. A `square` one is cropped. */
export function Picture({ file, label, square }: LabelledPicture & { square?: boolean }): ReactElement {
  const { t } = useTranslation('qc');
  const side = useIsWide() ? 158 : 76;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('enlarge', { label })}
        onPress={() => setOpen(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Photo
          small
          file={file}
          label={label}
          fit={square ? 'cover' : 'contain'}
          style={square ? { width: side, height: side } : styles.photo}
        />
      </Pressable>
      {open && <PhotoViewer first={{ file, label }} onClose={() => setOpen(false)} />}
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
  file: CapturedFile;
  label: string;
  caption?: string;
  whole?: boolean;
}): ReactElement {
  return (
    <View style={[styles.half, whole && { width: '100%' }]}>
      <Picture file={file} label={label} />
      {caption ? <Text variant="caption">{caption}</Text> : null}
      <WhenAndWhere file={file} />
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
