export interface Match<Value> {
  length: number;
  value: Value;
}

/** Literal tokens and what they mean. Nothing from a definition ever becomes a regular expression. */
export class TokenSet<Value> {
  private readonly matches = new Map<string, Match<Value>>();
  /** By first character, longest first. */
  private readonly lengths = new Map<number, number[]>();

  constructor(private readonly caseSensitive: boolean) {}

  /** A token that is already in the set keeps its first meaning. */
  add(tokens: readonly string[], value: Value): this {
    for (const token of tokens) {
      if (this.get(token) !== undefined) continue;
      this.matches.set(this.key(token), { length: token.length, value });
      for (const spelling of this.caseSensitive ? [token] : [token.toLowerCase(), token.toUpperCase()]) {
        const lengths = this.lengths.get(spelling.charCodeAt(0)) ?? [];
        if (!lengths.includes(token.length))
          this.lengths.set(
            spelling.charCodeAt(0),
            [...lengths, token.length].sort((a, b) => b - a),
          );
      }
    }
    return this;
  }

  get(token: string): Value | undefined {
    return this.matches.get(this.key(token))?.value;
  }

  /** The longest token at `pos` that `accepts` takes. */
  at(text: string, pos: number, accepts?: (match: Match<Value>) => boolean): Match<Value> | undefined {
    const lengths = this.lengths.get(text.charCodeAt(pos));
    if (!lengths) return undefined;
    for (const length of lengths) {
      const match = this.matches.get(this.key(text.slice(pos, pos + length)));
      if (match?.length === length && pos + length <= text.length && (!accepts || accepts(match)))
        return match;
    }
    return undefined;
  }

  /** Where the longest token at `pos` ends, or `pos` if there is none. */
  skip(text: string, pos: number): number {
    return pos + (this.at(text, pos)?.length ?? 0);
  }

  private key(token: string): string {
    return this.caseSensitive ? token : token.toLowerCase();
  }
}
