import { LIMITS } from '@field-service/domain';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Confirm, Icon, layout, ProgressBar, Scroller, space, Text } from '../../ui';
import { AudioPlayer, clockTime } from './audio-player';
import { CaptureSheet, type SheetProps } from './capture-sheet';
import { PermissionDenied } from './permission-denied';
import { useVoiceRecorder, type VoiceCapture } from './use-voice-recorder';

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: space.l, padding: space.xl },
  picture: { alignSelf: 'center' },
  clock: { fontSize: 56, lineHeight: 68, textAlign: 'center' },
  centred: { textAlign: 'center' },
});

export function VoiceSheet({ title, onCapture, onClose }: SheetProps<VoiceCapture>): ReactNode {
  const { t } = useTranslation('capture');
  const [taken, setTaken] = useState<{ capture: VoiceCapture; uri: string } | null>(null);
  const { phase, seconds, problem, start, stop } = useVoiceRecorder((capture, uri) => setTaken({ capture, uri }));
  const [asking, setAsking] = useState(false);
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
          <Button
            kind="secondary"
            key="again"
            label={t('voice.again')}
            onPress={() => setAsking(true)}
            style={layout.sideAction}
          />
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
      {problem && <Banner tone="bad" message={t(`voice.${problem}`)} />}
      <Scroller contentContainerStyle={styles.page}>
        <View style={styles.picture}>
          <Icon glyph={taken ? AudioLines : Mic} color={recording ? 'bad' : 'ink'} size={48} />
        </View>
        {taken ? (
          <AudioPlayer uri={taken.uri} durationS={taken.capture.durationS} />
        ) : (
          <>
            <Text role="timer" variant="code" color={recording ? 'bad' : 'ink'} style={styles.clock}>
              {clockTime(phase === 'idle' ? 0 : seconds)}
            </Text>
            <ProgressBar label={title} fraction={phase === 'idle' ? 0 : seconds / LIMITS.voiceSeconds} />
          </>
        )}
        <Text color="quiet" style={styles.centred}>
          {t(taken ? 'voice.listen' : recording ? 'voice.recording' : 'voice.limit', {
            limit: clockTime(LIMITS.voiceSeconds),
          })}
        </Text>
      </Scroller>
      {asking && (
        <Confirm
          title={t('voice.drop')}
          message={t('discard.message')}
          yes={t('voice.again')}
          no={t('form:remove.keep')}
          onYes={() => {
            setAsking(false);
            setTaken(null);
          }}
          onNo={() => setAsking(false)}
        />
      )}
    </CaptureSheet>
  );
}
