import { readDefinitions } from '../udl';

const escaped = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** A definition file with the given lists. `settings` and `styles` are XML. */
export function definitionXml(lists, { settings = '', styles = '', head = 'name="Toy" ext="toy"' } = {}) {
  const keywords = Object.entries(lists).map(
    ([name, text]) => `<Keywords name="${name}">${escaped(text)}</Keywords>`,
  );
  return `<NotepadPlus><UserLang ${head}><Settings>${settings}</Settings>
    <KeywordLists>${keywords.join('')}</KeywordLists><Styles>${styles}</Styles></UserLang></NotepadPlus>`;
}

export const read = (xml) => readDefinitions(Buffer.from(xml));
export const define = (lists, more) => read(definitionXml(lists, more))[0];
