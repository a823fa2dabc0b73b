import { renderApp } from './renderApp';
import { enterText, openTool, pressButton, pressRow, type User } from './userActions';

/** Launches the app for a subscriber and opens the calculator titled `title`. */
export async function launchCalculator(title: string) {
  const app = await renderApp({ isPro: true });
  await openTool(app.user, 'Spray calculators');
  await pressRow(app.user, title);
  return app;
}

export async function submitInputs(user: User, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(user, label, text);
  }
  await pressButton(user, 'Calculate');
}
