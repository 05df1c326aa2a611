import { XMLParser, XMLValidator } from 'fast-xml-parser';

/** Attributes under `@name`, text under `#text`, and children in arrays under their tag name. */
export type Element = Readonly<Record<string, unknown>>;

export const children = (parent: Element | undefined, name: string) => (parent?.[name] ?? []) as Element[];
export const attribute = (element: Element | undefined, name: string) =>
  String(element?.[`@${name}`] ?? '').trim();
export const textOf = (element: Element | undefined) => String(element?.['#text'] ?? '');

const named: Record<string, string> = { lt: '<', gt: '>', amp: '&', quot: '"', apos: "'" };

/** XML's own five entities and character references, in one pass. Nothing else expands. */
function decodeReferences(text: string): string {
  return text.replace(/&(?:(lt|gt|amp|quot|apos)|#(\d+|x[\da-fA-F]+));/g, (reference, name, digits) => {
    const code = Number(`0${digits}`);
    return named[name] ?? (code <= 0x10ffff ? String.fromCodePoint(code) : reference);
  });
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  alwaysCreateTextNode: true,
  parseTagValue: false,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  entityDecoder: {
    decode: decodeReferences,
    addInputEntities(entities) {
      const [name] = Object.keys(entities);
      if (name) throw new Error(`<!ENTITY ${name}> is not allowed: a definition can't declare entities.`);
    },
    setExternalEntities() {},
    setXmlVersion() {},
    reset() {},
  },
});

function encodingOf(bytes: Uint8Array): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return 'UTF-16LE';
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return 'UTF-16BE';
  const head = String.fromCharCode(...bytes.subarray(0, 200));
  // A declaration that can be read as ASCII isn't in UTF-16, whatever it says.
  return /^<\?xml[^>]*\sencoding\s*=\s*["'](?!utf-16)([\w-]+)/i.exec(head)?.[1] ?? 'UTF-8';
}

function decode(bytes: Uint8Array): string {
  const encoding = encodingOf(bytes);
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`The file can't be read as ${encoding} text.`);
  }
}

/** Throws, with the line and the element where it can, unless the bytes are well-formed XML. */
export function parseXml(bytes: Uint8Array): Element {
  const text = decode(bytes);
  const verdict = XMLValidator.validate(text);
  if (verdict !== true) throw new Error(`The XML is broken at line ${verdict.err.line}: ${verdict.err.msg}`);
  return parser.parse(text);
}
