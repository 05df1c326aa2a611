import { builtInLanguages, detectLanguage, plainText, type Language } from '@tabbed/core';
import { Store } from '../state/store';

/** Every language that a document can have. */
export class Catalogue extends Store<{ languages: readonly Language[] }> {
  constructor() {
    super({ languages: builtInLanguages });
  }

  /** A language that no longer exists is plain text. */
  get(id: string): Language {
    return this.state.languages.find((language) => language.id === id) ?? plainText;
  }

  detect(fileName: string, start: string): Language {
    return detectLanguage(fileName, start, this.state.languages);
  }
}
