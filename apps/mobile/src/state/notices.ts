import { messageOf } from '@tabbed/core';
import { Store } from './store';

const INFO_MS = 3000;

export interface Notice {
  tone: 'info' | 'caution' | 'error';
  text: string;
  action?: { title: string; run(): void };
}

/** Messages that block nothing. A newer one takes the place of an older one of the same topic. */
export class Notices extends Store<{ byTopic: Readonly<Record<string, Notice>> }> {
  constructor() {
    super({ byTopic: {} });
  }

  /** Gives a function that takes the notice away again. */
  show(notice: Notice, topic = 'last'): () => void {
    this.set({ byTopic: { ...this.state.byTopic, [topic]: notice } });
    return () => {
      if (this.state.byTopic[topic] === notice) this.dismiss(topic);
    };
  }

  /** Goes away by itself. */
  inform(text: string): void {
    setTimeout(this.show({ tone: 'info', text }), INFO_MS);
  }

  /** Stays until it is dismissed or replaced. */
  fail = (error: unknown): void => {
    this.show({ tone: 'error', text: messageOf(error) });
  };

  dismiss(topic = 'last'): void {
    const { [topic]: gone, ...byTopic } = this.state.byTopic;
    if (gone) this.set({ byTopic });
  }
}
