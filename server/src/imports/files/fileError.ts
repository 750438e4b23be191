/** A problem that prevents reading any row. The message is for the editor. */
export class FileError extends Error {
  constructor(
    message: string,
    readonly row?: number,
  ) {
    super(message);
  }
}
