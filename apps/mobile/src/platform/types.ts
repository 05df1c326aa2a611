import type { Billing } from './billing/types';
import type { Connection } from './database/database';
import type { Files } from './files/types';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** All that the app takes from the device. Tests bring their own. */
export interface Platform {
  files: Files;
  billing: Billing;
  openDatabase(): Promise<Connection>;
  storage: KeyValueStorage;
  clipboard: { read(): Promise<string>; write(text: string): Promise<void> };
  /** The source of one of the editor page's workers. */
  loadWorker(name: string): Promise<string>;
  newId(): string;
  /** A light tap, on a device that can give one. */
  haptic(): void;
  /** Shortcuts use Cmd for Ctrl. */
  apple: boolean;
  /** Goes to a route. */
  navigate(path: string): void;
}
