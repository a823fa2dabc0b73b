/** The part of a persisted store that loads it. */
export interface LoadableState {
  status: 'pending' | 'loaded' | 'failed';
  /** Reads whatever has not been read yet, so it is also the retry. Never rejects: failure sets `status`. */
  loadState(): Promise<void>;
}
