export interface Speech {
  /** Resolves when speech finishes or is stopped. Rejects if the speech engine reports an error. */
  speakText(text: string): Promise<void>;
  stopSpeech(): void;
}
