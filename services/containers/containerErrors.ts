import type { Container } from '@/domain/containers/container';
import { MAX_LINE_COUNT } from '@/domain/validation/limits';

export class LabelNoInUseError extends Error {
  /** The live container that has the number. */
  readonly owner: Container;

  constructor(owner: Container) {
    super(`labelNo ${owner.labelNo} is in use by container ${owner.id}`);
    this.name = 'LabelNoInUseError';
    this.owner = owner;
  }
}

export class LineLimitError extends RangeError {
  constructor(lineCount: number) {
    super(`lineCount must be at most ${MAX_LINE_COUNT}, received ${lineCount}`);
    this.name = 'LineLimitError';
  }
}
