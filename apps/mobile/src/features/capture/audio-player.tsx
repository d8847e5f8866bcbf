import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { prepareAudio } from '../../platform/audio-session';
import { IconButton, layout, ProgressBar, Text, useColors } from '../../ui';

export function clockTime(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

const END_SLACK_S = 0.15;

/** `uri` is null while the file is on its way. `durationS` is given, since a browser's own recording states none. */
export function AudioPlayer({ uri, durationS }: { uri: string | null; durationS: number }): ReactNode {
  const { t } = useTranslation('capture');
  const { ink } = useColors();
  const player = useAudioPlayer(uri, { updateInterval: 200 });
  const { playing, currentTime, duration, didJustFinish, error } = useAudioPlayerStatus(player);
  const length = Number.isFinite(duration) && duration > 0 ? duration : durationS;

  async function play(): Promise<void> {
    await prepareAudio();
    if (didJustFinish || currentTime >= length - END_SLACK_S) await player.seekTo(0);
    player.play();
  }

  return (
    <View style={layout.row}>
      <IconButton
        icon={playing ? Pause : Play}
        label={t(playing ? 'player.pause' : 'player.play')}
        color="onInk"
        style={{ backgroundColor: ink }}
        disabled={uri === null}
        onPress={playing ? () => player.pause() : play}
      />
      <View style={layout.fill}>
        <ProgressBar label={t('player.play')} fraction={length > 0 ? Math.min(1, currentTime / length) : 0} />
        <Text variant="small" color={error ? 'bad' : 'quiet'}>
          {error
            ? t('player.failed')
            : t('player.position', { position: clockTime(currentTime), length: clockTime(length) })}
        </Text>
      </View>
    </View>
  );
}
