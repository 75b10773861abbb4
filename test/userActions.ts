import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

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
