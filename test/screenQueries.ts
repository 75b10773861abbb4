import { screen, within } from '@testing-library/react-native';

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
export const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });
export const getCheckbox = (name: string) => screen.getByRole('checkbox', { name });
export const getHeading = (name: string) => screen.getByRole('heading', { name });
export const getRadio = (name: string) => screen.getByRole('radio', { name });
export const getSwitch = (name: string) => screen.getByRole('switch', { name });

export const getButtonHint = (name: string): string => getButton(name).props.accessibilityHint;

function getTextContent(node): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns the text of every callout, field error and toast. */
export const getAlertTexts = () => screen.queryAllByRole('alert').map(getTextContent);

export const getHeadingTexts = () => screen.getAllByRole('heading').map(getTextContent);

export function getCheckboxLabels(filter: { checked?: boolean } = {}): string[] {
  return screen.queryAllByRole('checkbox', filter).map((checkbox) => checkbox.props.accessibilityLabel);
}

/** Returns the accessibility label of each name on each card of Result. */
export function getResultTeams(): string[][] {
  return screen.getAllByTestId(/^team-card-/).map((card) =>
    within(card)
      .getAllByHintText('Tap two names to swap them')
      .map((nameCell) => nameCell.props.accessibilityLabel),
  );
}

/** The seed decides which team has which letter, so the teams are sorted by their first name. */
export const getSortedTeams = () => getResultTeams().sort();

/** Returns the size of each team on Result, the largest first. */
export function getTeamSizes(): number[] {
  return getResultTeams()
    .map((team) => team.length)
    .sort((left, right) => right - left);
}

/** Returns the default name of the team that has `memberName` on Result. */
export function getTeamName(memberName: string): string {
  return `Team ${'ABCDEFGH'[getResultTeams().findIndex((team) => team.includes(memberName))]}`;
}

/** Returns the names in each team on History, sorted as in `getSortedTeams`. */
export function getHistoryTeams(): string[] {
  const teamPrefix = /^Team \w+: /;
  return screen
    .queryAllByLabelText(teamPrefix)
    .map((row) => row.props['aria-label'].replace(teamPrefix, ''))
    .sort();
}

/** The image is mounted from the press on "Share image" until it has been captured. */
export const getImageView = () => screen.getByTestId('teams-image', { includeHiddenElements: true });

export function getImageTexts(): string[] {
  return within(getImageView()).getAllByText(/./, { includeHiddenElements: true }).map(getTextContent);
}
