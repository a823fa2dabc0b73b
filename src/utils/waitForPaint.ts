/** Lets a spinner appear before synchronous work. A frame callback precedes its paint, hence two frames. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(() => resolve())));
}
