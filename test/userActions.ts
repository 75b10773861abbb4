import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';
import { getButton, getImageView, getResultTeams } from './screenQueries';
import type { TestServices } from './testServices';

async function pressControl(role: string, name: string | RegExp) {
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
  await fireEvent(getButton(rosterName), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Starts on the home screen, and opens the roster that has the builders' default name. */
export async function openSplitSettings() {
  await pressButtons('Futsal', 'Split teams');
}

export async function openResult() {
  await openSplitSettings();
  await pressButton('Split');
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

/** Sends the native layout event that the app waits for before it captures the image. */
export async function finishImageLayout(height = 600) {
  await fireEvent(getImageView(), 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 540, height } } });
  await advanceTime();
}

export async function pasteFromClipboard({ device }: TestServices, clipboardText: string) {
  device.readClipboardText.mockResolvedValue(clipboardText);
  await pressButton('Paste from clipboard');
}
