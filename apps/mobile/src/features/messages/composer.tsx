import { type Addressee, keepUnsentText, readUnsentText, sendClip, sendText } from '@field-service/client';
import { LIMITS } from '@field-service/domain';
import Mic from 'lucide-react-native/icons/mic';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Pressable, View } from 'react-native';
import { openDeviceSettings } from '../../platform/device-settings';
import { HOST } from '../../platform/host';
import { onEnter } from '../../platform/shortcuts';
import { usePhone } from '../../session';
import { Banner, Button, Icon, IconButton, layout, size, space, Text, TextField, themedStyles } from '../../ui';
import { clockTime } from '../capture/audio-player';
import { SaveFailure } from '../capture/save-failure';
import { useVoiceRecorder, type VoiceCapture, type VoiceRecorder } from '../capture/use-voice-recorder';

const CANCEL_SLIDE_PX = 100;

/** Records while it is held. Sliding away before letting go drops the clip. */
function RecordButton({ recorder }: { recorder: VoiceRecorder }): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const downX = useRef(0);

  function hold({ nativeEvent }: GestureResponderEvent): void {
    downX.current = nativeEvent.pageX;
    recorder.start();
  }

  const release = ({ nativeEvent }: GestureResponderEvent): void =>
    Math.abs(nativeEvent.pageX - downX.current) > CANCEL_SLIDE_PX ? recorder.cancel() : recorder.stop();
  return (
    // A screen reader's double tap is over at once, so for it the same button starts and stops.
    <Pressable
      role="button"
      aria-label={t('hold')}
      pressRetentionOffset={1000}
      onPressIn={hold}
      onPressOut={release}
      // Its presence keeps a browser's menu from opening on a long touch.
      onLongPress={() => {}}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={recorder.phase === 'idle' ? recorder.start : recorder.stop}
      style={[styles.action, recorder.phase !== 'idle' && styles.recording]}
    >
      <Icon glyph={Mic} color="onInk" />
    </Pressable>
  );
}

export function Composer({ to }: { to: Addressee }): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const phone = usePhone();
  /** Null until the half message from last time is read, or the user types. */
  const [typed, setTyped] = useState<string | null>(null);
  const text = typed ?? '';
  const [failed, setFailed] = useState<{ error: unknown; retry?: () => void } | null>(null);

  useEffect(() => {
    readUnsentText(phone, to.conversationId).then(
      (kept) => setTyped((newer) => newer ?? kept),
      (error: unknown) => setFailed({ error }),
    );
  }, [phone, to.conversationId]);

  function keepClip(clip: VoiceCapture): void {
    setFailed(null);
    sendClip(phone, to, clip).catch((error: unknown) => setFailed({ error, retry: () => keepClip(clip) }));
  }
  const recorder = useVoiceRecorder(keepClip, { withPlace: false });

  function write(changed: string): void {
    setTyped(changed);
    keepUnsentText(phone, to.conversationId, changed).catch((error: unknown) =>
      // A clip that could not be saved must keep its Try again.
      setFailed((earlier) => earlier ?? { error }),
    );
  }

  function send(): void {
    setFailed(null);
    setTyped('');
    sendText(phone, to, text).catch((error: unknown) => {
      setTyped(text);
      setFailed({ error });
    });
  }

  return (
    <View style={[layout.fill, layout.stack]}>
      {failed && <SaveFailure error={failed.error} onRetry={failed.retry} />}
      {recorder.problem === 'denied' && (
        <Banner
          tone="bad"
          message={t('capture:denied.microphone.reason')}
          action={
            HOST.client === 'phone' && (
              <Button kind="plain" label={t('capture:denied.openSettings')} onPress={openDeviceSettings} />
            )
          }
        />
      )}
      {recorder.problem === 'empty' && <Banner tone="info" message={t('holdHint')} />}
      {recorder.problem === 'failed' && <Banner tone="bad" message={t('capture:voice.failed')} />}
      <View style={styles.line}>
        <View style={layout.fill}>
          {recorder.phase === 'recording' ? (
            <View role="timer">
              <Text variant="code" color="bad">
                {clockTime(recorder.seconds)}
              </Text>
              <Text variant="small" color="quiet">
                {t('release')}
              </Text>
            </View>
          ) : (
            <TextField
              multiline
              hideLabel
              label={t('write')}
              placeholder={t('write')}
              value={text}
              onChangeText={write}
              onKeyPress={onEnter(() => text.trim() && send())}
              maxLength={LIMITS.textLength}
              rows={text.length > 24 || text.includes('\n') ? 3 : 1}
              style={styles.input}
            />
          )}
        </View>
        {text.trim() ? (
          <IconButton label={t('send')} icon={SendHorizontal} color="onInk" onPress={send} style={styles.action} />
        ) : (
          <RecordButton recorder={recorder} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.s },
  input: { minHeight: size.touch, maxHeight: 120, paddingTop: space.l },
  action: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.radius,
    backgroundColor: colors.ink,
    userSelect: 'none',
  },
  recording: { backgroundColor: colors.tones.bad.text },
}));
