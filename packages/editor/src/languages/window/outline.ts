import type { ChangeDesc, Text } from '@codemirror/state';
import type { Mode, Region } from './lexicon';
import { REACH, rootRegion, Scan, type Checkpoint, type CloseListener } from './scan';

export interface Chunk {
  readonly index: number;
  readonly from: number;
  readonly to: number;
  /** The innermost open region at each end. */
  readonly first: Region;
  readonly last: Region;
}

/** A checkpoint from before an edit, moved to its new place. */
interface Candidate extends Checkpoint {
  /** Whether scanning from here is known to lead to the next candidate. */
  readonly intact: boolean;
}

const BUFFER_LENGTH = 4 * REACH.ahead;

/**
 * The chunks of one version of a document, found on demand from its start. They depend on the text alone,
 * never on the edits or jumps that led to it.
 */
export class Outline {
  private buffer = { from: 0, text: '' };

  private constructor(
    readonly doc: Text,
    private readonly points: Checkpoint[],
    /** In falling order. Once the scan meets one in the same state, it adopts the rest without scanning. */
    private readonly candidates: Candidate[],
  ) {}

  static of(doc: Text, lexicon: Mode): Outline {
    return new Outline(doc, [{ pos: 0, region: rootRegion(lexicon) }], []);
  }

  edit(changes: ChangeDesc, doc: Text): Outline {
    const touched: { from: number; to: number }[] = [];
    changes.iterChangedRanges((from, to) =>
      touched.push({ from: from - REACH.ahead, to: to + REACH.behind }),
    );
    const firstTouched = this.points.findIndex(({ pos }) => pos >= (touched[0]?.from ?? Infinity));
    const kept = firstTouched < 0 ? this.points.length : firstTouched + 1;

    const moveRegion = regionMover(changes);
    const candidates: Candidate[] = [];
    const carry = ({ pos, region }: Checkpoint, intact: boolean) => {
      while ((touched.at(-1)?.from ?? -Infinity) > pos) touched.pop();
      intact &&= pos > (touched.at(-1)?.to ?? -1);
      candidates.push({ pos: changes.mapPos(pos), region: moveRegion(region), intact });
    };
    if (touched.length <= MAX_TRACKED_CHANGES) {
      for (const candidate of this.candidates) carry(candidate, candidate.intact);
      for (let i = this.points.length - 1; i >= kept; i--) carry(this.points[i]!, i < this.points.length - 1);
    }
    return new Outline(doc, this.points.slice(0, kept), candidates);
  }

  /** The chunk that holds the character after `pos`, or the last one. */
  chunkAt(pos: number): Chunk {
    const { points } = this;
    while (points.length < 2 || points.at(-1)!.pos <= Math.min(pos, this.doc.length - 1)) this.extend();
    let [low, high] = [0, points.length - 2];
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (points[middle]!.pos <= pos) low = middle;
      else high = middle - 1;
    }
    const [start, end] = [points[low]!, points[low + 1]!];
    return { index: low, from: start.pos, to: end.pos, first: start.region, last: end.region };
  }

  *chunksBetween(from: number, to: number): Generator<Chunk> {
    for (let chunk = this.chunkAt(from); ; chunk = this.chunkAt(chunk.to)) {
      yield chunk;
      if (chunk.to >= Math.min(to, this.doc.length)) return;
    }
  }

  /** Reports each region that closes in a chunk. */
  rescan({ from, first }: Chunk, onClose: CloseListener): void {
    this.scan({ pos: from, region: first }, onClose);
  }

  get complete(): boolean {
    return this.points.length > 1 && this.points.at(-1)!.pos >= this.doc.length;
  }

  /** Finds at least one more chunk. */
  extend(): void {
    const { points, candidates } = this;
    const point = this.scan(points.at(-1)!);
    points.push(point);
    while ((candidates.at(-1)?.pos ?? Infinity) <= point.pos) {
      let met = candidates.pop()!;
      if (met.pos < point.pos || !sameRegion(met.region, point.region)) continue;
      while (met.intact) points.push((met = candidates.pop()!));
    }
  }

  private scan(point: Checkpoint, onClose?: CloseListener): Checkpoint {
    const from = Math.max(0, point.pos - REACH.behind);
    const to = Math.min(this.doc.length, point.pos + REACH.ahead);
    if (from < this.buffer.from || to > this.buffer.from + this.buffer.text.length) {
      this.buffer = { from, text: this.doc.sliceString(from, from + BUFFER_LENGTH) };
    }
    const text = this.buffer.text.slice(from - this.buffer.from, to - this.buffer.from);
    return new Scan(text, from, point, onClose).run();
  }
}

/** Moving a checkpoint costs a step a change, so after a large replacement a new scan is quicker. */
const MAX_TRACKED_CHANGES = 64;

function regionMover(changes: ChangeDesc): (region: Region) => Region {
  const moved = new Map<Region, Region>();
  return function move(region): Region {
    if (!region.parent) return region;
    let result = moved.get(region);
    if (!result) {
      result = {
        ...region,
        parent: move(region.parent),
        head: changes.mapPos(region.head),
        opener: changes.mapPos(region.opener),
        body: changes.mapPos(region.body),
        skips: region.skips.map((pos) => changes.mapPos(pos)),
      };
      moved.set(region, result);
    }
    return result;
  };
}

function sameRegion(a: Region | null, b: Region | null): boolean {
  if (!a || !b || a === b) return a === b;
  return (
    a.mode === b.mode &&
    a.closer === b.closer &&
    a.label === b.label &&
    a.head === b.head &&
    a.opener === b.opener &&
    a.body === b.body &&
    a.skips.join() === b.skips.join() &&
    sameRegion(a.parent, b.parent)
  );
}

/** A region and those around it, innermost first, without the root. */
export function* enclosing(region: Region): Generator<Region> {
  for (let open = region; open.parent; open = open.parent) yield open;
}
