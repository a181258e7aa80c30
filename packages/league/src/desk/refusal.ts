/** A desk entry breaks a rule. The code `invalid` means that it is wrong in itself; any other, that the match has moved on. */
export class EntryRefused extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}
