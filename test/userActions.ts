import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime } from './renderApp';
import type { TestServices } from './testServices';

export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);
export const pressCheckbox = (name: string) => pressControl('checkbox', name);
export const pressRadio = (name: string) => pressControl('radio', name);
export const pressSwitch = (name: string) => pressControl('switch', name);

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

/** Runs a swipe action of a roster's row, as a screen reader does. */
export async function runRosterAction(rosterName: string, actionName: 'rename' | 'delete') {
  const row = screen.getByRole('button', { name: rosterName });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function openSplitSettings(rosterName = 'Futsal') {
  await pressButton(rosterName);
  await pressButton('Split teams');
}

export async function openResult(rosterName = 'Futsal') {
  await openSplitSettings(rosterName);
  await pressButton('Split');
}

/** Returns the accessibility label of each name on each card of Result. */
export function getResultTeams(): string[][] {
  return screen.getAllByTestId(/^team-card-/).map((card) =>
    within(card)
      .getAllByHintText('Tap two names to swap them')
      .map((nameCell) => nameCell.props.accessibilityLabel),
  );
}

/** Returns the teams that each Redo gave. */
export async function repeatRedo(redoCount: number): Promise<string[][][]> {
  const splits = [];
  while (splits.length < redoCount) {
    await pressButton('Redo');
    splits.push(getResultTeams());
  }
  return splits;
}

/** The image is mounted from the press on "Share image" until it has been captured. */
export const getImageView = () => screen.getByTestId('teams-image', { includeHiddenElements: true });

/** Sends the native layout event that the app waits for before it captures the image. */
export async function finishImageLayout(height = 600) {
  await fireEvent(getImageView(), 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 540, height } } });
  await advanceTime();
}

export async function pasteFromClipboard({ device }: TestServices, clipboardText: string) {
  device.readClipboardText.mockResolvedValue(clipboardText);
  await pressButton('Paste from clipboard');
}
