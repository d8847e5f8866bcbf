import type { Capture } from '@field-service/client';
import { LIMITS, type Point, SECOND } from '@field-service/domain';
import { AudioQuality, IOSOutputFormat, type RecordingOptions, useAudioRecorder } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { whileRecording } from '../../platform/audio-session';
import { discardCapturedFile, readCapturedFile } from '../../platform/captured-file';
import { startFindingPlace } from '../../platform/location';
import { ensurePermission } from '../../platform/permissions';
import { toPlayableVoice } from '../../platform/voice-file';

/** The library's low-quality preset is AMR on Android, which browsers and iPhones cannot play. */
const SPEECH: RecordingOptions = {
  extension: '.m4a',
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: 32_000,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MEDIUM },
  web: { mimeType: 'audio/webm', bitsPerSecond: 48_000 },
};
const SHORTEST_S = 0.5;

export type VoiceCapture = Capture & { kind: 'voice'; durationS: number };

export type VoiceRecorder = {
  phase: 'idle' | 'starting' | 'recording' | 'finishing';
  seconds: number;
  /** Why the last try gave no recording. `empty` and `failed` are worded under `capture:voice`. */
  problem: 'denied' | 'empty' | 'failed' | null;
  start(): void;
  /** Ends the recording and hands it over. Safe at any moment, also while it is still starting. */
  stop(): void;
  /** Ends the recording and drops it. */
  cancel(): void;
};

/**
 * Records speech. `onRecorded` hears each finished recording, also one ended by the time limit or by leaving
 * the app; `uri` plays it until the next recording starts or the component goes.
 */
export function useVoiceRecorder(
  onRecorded: (capture: VoiceCapture, uri: string) => void,
  { withPlace = true } = {},
): VoiceRecorder {
  // When Android cannot finish a file, `stop` still resolves and leaves bytes that nothing can play.
  const spoilt = useRef(false);
  const recorder = useAudioRecorder(SPEECH, ({ hasError }) => {
    spoilt.current ||= hasError;
  });
  const [phase, setPhase] = useState<VoiceRecorder['phase']>('idle');
  const [seconds, setSeconds] = useState(0);
  const [problem, setProblem] = useState<VoiceRecorder['problem']>(null);
  const end = useRef<((keep: boolean) => void) | null>(null);
  const lastUri = useRef<string | null>(null);
  const listener = useRef(onRecorded);
  listener.current = onRecorded;

  useEffect(
    () => () => {
      end.current?.(false);
      if (lastUri.current) discardCapturedFile(lastUri.current);
    },
    [],
  );

  async function recordUntil(ended: Promise<boolean>): Promise<number> {
    recorder.record();
    const startedAt = performance.now();
    const elapsed = (): number => Math.min((performance.now() - startedAt) / SECOND, LIMITS.voiceSeconds);
    setPhase('recording');
    const ticker = setInterval(() => setSeconds(Math.floor(elapsed())), SECOND / 4);
    const limit = setTimeout(() => end.current?.(true), LIMITS.voiceSeconds * SECOND);
    const leaving = AppState.addEventListener('change', (state) => state === 'background' && end.current?.(true));
    await ended;
    clearInterval(ticker);
    clearTimeout(limit);
    leaving.remove();
    setPhase('finishing');
    return elapsed();
  }

  async function handOver(uri: string, durationS: number, place: Promise<Point | null>): Promise<boolean> {
    const recorded = await readCapturedFile(uri);
    if (recorded.length === 0 || spoilt.current) return false;
    const voice = await toPlayableVoice(recorded);
    listener.current({ ...voice, kind: 'voice', durationS, place: await place }, uri);
    return true;
  }

  async function record(ended: Promise<boolean>): Promise<VoiceRecorder['problem']> {
    if (!(await ensurePermission('microphone'))) return 'denied';
    if (lastUri.current) discardCapturedFile(lastUri.current);
    // Android counts a permission question as leaving the app, which would end the recording.
    const findPlace = withPlace ? startFindingPlace({ mayAsk: false }) : async () => null;
    const durationS = await whileRecording(async () => {
      await recorder.prepareToRecordAsync();
      spoilt.current = false;
      // Stopped after a failed start too, or Android would refuse to prepare this recorder again.
      return recordUntil(ended).finally(() => recorder.stop());
    });
    const { uri } = recorder;
    lastUri.current = uri;
    if (!(await ended)) return null;
    return uri && durationS >= SHORTEST_S && (await handOver(uri, durationS, findPlace())) ? null : 'empty';
  }

  function start(): void {
    if (end.current) return;
    setPhase('starting');
    setProblem(null);
    setSeconds(0);
    const ended = new Promise<boolean>((resolve) => {
      end.current = resolve;
    });
    record(ended)
      .then(setProblem, () => setProblem('failed'))
      .finally(() => {
        end.current = null;
        setPhase('idle');
      });
  }

  return { phase, seconds, problem, start, stop: () => end.current?.(true), cancel: () => end.current?.(false) };
}
