export type BookProblem =
  'readFailed' | 'damaged' | 'incomplete' | 'newerVersion';

export class UnreadableBookError extends Error {
  problem: BookProblem;

  constructor(problem: BookProblem) {
    super(`The book cannot be opened: ${problem}`);
    this.problem = problem;
  }
}
