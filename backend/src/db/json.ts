/** JSON that the database has already written, passed on to the caller without being parsed. */
export class Json<T> {
  constructor(readonly text: string) {}

  parse(): T {
    return JSON.parse(this.text) as T;
  }

  /** Adds at least one property to an object. */
  with<More extends object>(more: More): Json<T & More> {
    return new Json(`${this.text.slice(0, -1)},${JSON.stringify(more).slice(1)}`);
  }
}
