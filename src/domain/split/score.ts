/** The components of a partition's score, in priority order. Lower is better for each. */
export type Score = {
  /** Together groups that span several teams. */
  together: number;
  /** Pairs of one apart group that share a team. */
  apart: number;
  /** Sum over spread tags and teams of the distance from the count to [floor(mean), ceil(mean)]. */
  tag: number;
  /** Maximum minus minimum team skill total. */
  skillGap: number;
  /** Pairs that share a team, once for each recent split in which they did. */
  repeat: number;
};

/** Compares the together, apart and tag components. Negative when `left` is better. */
export function compareConstraints(left: Score, right: Score): number {
  return left.together - right.together || left.apart - right.apart || left.tag - right.tag;
}

/** Compares the constraints, then the skill gap. Negative when `left` is better. */
export function compareFairness(left: Score, right: Score): number {
  return compareConstraints(left, right) || left.skillGap - right.skillGap;
}

/** Compares every component. Negative when `left` is better. */
export function compareScores(left: Score, right: Score): number {
  return compareFairness(left, right) || left.repeat - right.repeat;
}
