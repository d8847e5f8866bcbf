import { LIMITS } from '@field-service/domain';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner, Button, layout, ProgressBar, Text } from '../../ui';
import { AudioPlayer, clockTime } from './audio-player';
import { CaptureSheet, type SheetProps } from './capture-sheet';
import { PermissionDenied } from './permission-denied';
import { useVoiceRecorder, type VoiceCapture } from './use-voice-recorder';

const styles = StyleSheet.create({ clock: { fontSize: 56, lineHeight: 68, textAlign: 'center', marginVertical: 24 } });

export function VoiceSheet({ title, onCapture, onClose }: SheetProps<VoiceCapture>): ReactNode {
  const { t } = useTranslation('capture');
  const [taken, setTaken] = useState<{ capture: VoiceCapture; uri: string } | null>(null);
  const { phase, seconds, problem, start, stop } = useVoiceRecorder((capture, uri) => setTaken({ capture, uri }));
  const recording = phase === 'recording';

  if (problem === 'denied')
    return (
      <CaptureSheet title={title} onClose={onClose}>
        <PermissionDenied of="microphone" onRetry={start} />
      </CaptureSheet>
    );
  return (
    <CaptureSheet
      title={title}
      onClose={onClose}
      holdsCapture={taken !== null || phase !== 'idle'}
      keep={taken && { label: t('voice.keep'), run: () => onCapture(taken.capture) }}
      actions={
        taken ? (
          <Button kind="secondary" key="again" label={t('voice.again')} onPress={() => setTaken(null)} />
        ) : (
          <Button
            icon={recording ? Square : Mic}
            label={t(recording ? 'voice.stop' : 'voice.record')}
            disabled={phase === 'starting' || phase === 'finishing'}
            onPress={recording ? stop : start}
            style={layout.fill}
          />
        )
      }
    >
      <ScrollView contentContainerStyle={layout.padded}>
        {taken ? (
          <>
            <Text>{t('voice.listen')}</Text>
            <AudioPlayer uri={taken.uri} durationS={taken.capture.durationS} />
          </>
        ) : (
          <>
            <Text role="timer" variant="code" color="ink" style={styles.clock}>
              {clockTime(phase === 'idle' ? 0 : seconds)}
            </Text>
            <ProgressBar label={title} fraction={phase === 'idle' ? 0 : seconds / LIMITS.voiceSeconds} />
            <Text>{t(recording ? 'voice.recording' : 'voice.limit', { limit: clockTime(LIMITS.voiceSeconds) })}</Text>
          </>
        )}
        {problem && <Banner tone="bad" message={t(`voice.${problem}`)} />}
      </ScrollView>
    </CaptureSheet>
  );
}
