import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/src/contexts/ServicesContext';

import { useShowMessage } from '../useShowMessage';

interface ReadAloud {
  isSpeaking: boolean;
  toggleSpeech: () => void;
}

/** Speaks `text` on request. Speech stops when `text` changes or the screen loses focus. */
export function useReadAloud(text: string): ReadAloud {
  const { speech } = useServices();
  const showMessage = useShowMessage();
  const [requestedText, setRequestedText] = useState<string | null>(null);
  const isSpeaking = requestedText === text;

  useFocusEffect(
    useCallback(() => {
      if (!isSpeaking) {
        return;
      }
      let isCurrent = true;
      void speech
        .speakText(text)
        .catch(() => showMessage('Could not read aloud. Check the speech settings on your phone.'))
        .then(() => isCurrent && setRequestedText(null));
      return () => {
        isCurrent = false;
        speech.stopSpeech();
        setRequestedText(null);
      };
    }, [isSpeaking, showMessage, speech, text]),
  );

  return { isSpeaking, toggleSpeech: () => setRequestedText(isSpeaking ? null : text) };
}
