export type BackupProblem =
  | 'tooLarge'
  | 'malformed'
  | 'truncated'
  | 'notBackup'
  | 'newerFormat'
  | 'unknownCard'
  | 'invalidRecord';

export class InvalidBackupError extends Error {
  readonly problem: BackupProblem;
  /** The path of the offending value, as in "attempts.12.cardId". */
  readonly location: string;

  constructor(problem: BackupProblem, location = '') {
    super(`Expected a valid backup, received the problem "${problem}" at "${location}"`);
    this.problem = problem;
    this.location = location;
  }
}
