import type { ReactElement } from 'react';

import { useReadAloud } from '@/src/hooks/revision/useReadAloud';

import { ActionButton } from '../controls/ActionButton';
import { rowButtonStyle } from '../controls/ButtonRow';

export function ReadAloudButton({ text }: { text: string }): ReactElement {
  const { isSpeaking, toggleSpeech } = useReadAloud(text);
  return (
    <ActionButton
      label={isSpeaking ? 'Stop reading' : 'Read aloud'}
      icon={isSpeaking ? 'stop' : 'volume-high'}
      variant="secondary"
      onPress={toggleSpeech}
      style={rowButtonStyle}
    />
  );
}
