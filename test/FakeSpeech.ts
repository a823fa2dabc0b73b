import type { Speech } from '@/src/services/speech/speech';

/** Speaks until it is stopped. */
export class FakeSpeech implements Speech {
  /** The text being spoken, or `null` when silent. */
  currentText: string | null = null;
  private resolveSpeech = () => {};

  speakText(text: string) {
    this.currentText = text;
    return new Promise<void>((resolve) => {
      this.resolveSpeech = resolve;
    });
  }

  stopSpeech() {
    this.currentText = null;
    this.resolveSpeech();
  }
}
