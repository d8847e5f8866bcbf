import { setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const AWAKE_TAG = 'recording';

let recording = false;

/** iOS stops every recorder when it is given a mode without `allowsRecording`, so a player must not set its own. */
export const prepareAudio = (): Promise<void> =>
  setAudioModeAsync({ allowsRecording: recording, playsInSilentMode: true });

/** Keeps the screen on meanwhile, since a lock would end the recording. Not every browser allows that. */
export async function whileRecording<Result>(record: () => Promise<Result>): Promise<Result> {
  const awake = activateKeepAwakeAsync(AWAKE_TAG).catch(() => {});
  recording = true;
  try {
    await prepareAudio();
    return await record();
  } finally {
    recording = false;
    awake.then(() => deactivateKeepAwake(AWAKE_TAG)).catch(() => {});
    await prepareAudio();
  }
}
