import { speak, stop } from 'expo-speech';

import type { Speech } from './speech';

export const deviceSpeech: Speech = {
  speakText: (text) =>
    new Promise((resolve, reject) => {
      speak(text, {
        language: 'en-GB',
        // iOS mutes the app's own audio session when the ring switch is set to silent.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),
  stopSpeech: () => void stop(),
};
