/** The storage under a stand-in device. Paths look like `project/src/a.js`; a folder is any path's prefix. */
export class Disk {
  /** How many more bytes can be written. */
  freeBytes = Infinity;
  private readonly files = new Map<string, Buffer>();

  /** Another program's write, which always has room. */
  put(path: string, bytes: string | Uint8Array) {
    this.files.set(path, Buffer.from(bytes));
  }

  get(path: string) {
    return this.files.get(path);
  }

  remove(path: string) {
    for (const known of this.paths())
      if (known === path || known.startsWith(`${path}/`)) this.files.delete(known);
  }

  paths() {
    return [...this.files.keys()];
  }

  isFolder(path: string) {
    return this.paths().some((known) => known.startsWith(`${path}/`));
  }

  childNames(folder: string) {
    const inside = this.paths().filter((path) => path.startsWith(`${folder}/`));
    return [...new Set(inside.map((path) => path.slice(folder.length + 1).split('/')[0]))];
  }

  /** Takes room for as many of `bytes` as fit, and gives those. */
  allocate(bytes: Buffer) {
    const fitting = bytes.subarray(0, Math.min(bytes.length, this.freeBytes));
    this.freeBytes -= fitting.length;
    return fitting;
  }
}

export const baseName = (path: string) => path.slice(path.lastIndexOf('/') + 1);

/** What the contract suite needs of a platform's stand-in. */
export interface Device {
  /** The user's files, and the app's own under `app/`. */
  disk: Disk;
  /** What the user picks in the next picker. No paths means Cancel. */
  willPick(...paths: string[]): void;
  /** Takes away every grant, as a browser restart or the system's settings do. */
  revokeAccess(): void;
  /** Makes a file claim a size without holding that many bytes. */
  claimSize(path: string, size: number): void;
}
