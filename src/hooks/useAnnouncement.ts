import { useEffect } from 'react';

import { useServices } from '@/src/contexts/ServicesContext';

/** Has the screen reader speak `text` on mount and when it changes. iOS has no live regions. */
export function useAnnouncement(text: string | null): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (text) {
      screenReader.announceText(text);
    }
  }, [screenReader, text]);
}
