import * as v from 'valibot';
import type { KeyValueStorage } from '../platform/types';
import { parseStored } from './parseStored';
import { Store } from './store';

const VERSION = 1;

/** A store kept in AsyncStorage as `{version, value}`. Its schema gives every field a fallback. */
export class Preference<Value extends object> extends Store<Value> {
  private loaded = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: v.GenericSchema<unknown, Value>,
    private readonly onFailure: (error: unknown) => void,
  ) {
    super(v.parse(schema, {}));
  }

  async load(): Promise<void> {
    try {
      const envelope = v.object({ version: v.literal(VERSION), value: this.schema });
      const stored = parseStored(envelope, await this.storage.getItem(this.key));
      if (stored) super.set(stored.value);
      this.loaded = true;
    } catch (error) {
      this.onFailure(error);
    }
  }

  override set(changes: Partial<Value>): void {
    const before = this.state;
    super.set(changes);
    // Until it has been read, a write would replace what is stored with defaults.
    if (this.state !== before && this.loaded) this.store().catch(this.onFailure);
  }

  /** Writes the current state, and rejects if that fails. */
  store(): Promise<void> {
    return this.storage.setItem(this.key, JSON.stringify({ version: VERSION, value: this.state }));
  }
}
