import type { FolderView, Hit, Report, Skipped } from './folderView';

/** After the first hit, the screen hears of progress only this often, since drawing it takes time from the search. */
const REPORT_MS = 400;

/** The report of a search or a replacement while it grows. Starting one cancels the one before. */
export class Progress {
  files = 0;
  matches = 0;
  readonly hits: Hit[] = [];
  readonly skipped: Skipped[] = [];
  private phase: Report['phase'] = 'running';
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly view: FolderView,
    private readonly kind: Report['kind'],
    onCancel: (progress: Progress) => void,
  ) {
    view.reset({});
    view.cancel = () => void (this.running && onCancel(this));
    this.publish();
  }

  get running(): boolean {
    return this.phase === 'running';
  }

  changed(): void {
    if (!this.running) return;
    const firstHit = this.hits.length > 0 && this.view.state.report?.hits.length === 0;
    if (firstHit) this.publish();
    else this.timer ??= setTimeout(() => this.publish(), REPORT_MS);
  }

  /** Nothing that happens after the first call is reported. */
  end(phase: Exclude<Report['phase'], 'running'>): void {
    if (!this.running) return;
    this.phase = phase;
    this.publish();
  }

  private publish(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    const { kind, phase, files, matches, hits, skipped } = this;
    this.view.set({ report: { kind, phase, files, matches, hits: [...hits], skipped: [...skipped] } });
  }
}
