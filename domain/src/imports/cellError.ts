import truncate from 'lodash/truncate.js';

/** A cell that cannot be parsed. The message is for the editor: `text` quoted, then `problem`. */
export class CellError extends Error {
  constructor(text: string, problem: string) {
    super(`“${truncate(text, { length: 60 })}” ${problem}`);
  }
}
