import { cssLanguage } from '@codemirror/lang-css';
import { styleTags, tags } from '@lezer/highlight';
import { blockComment, delimited, endStatement, Mode, on, type Grammar, type Rule } from '../window/lexicon';
import { retag } from '../window/mend';
import { adapt, escapes } from './adapt';

export const styleRules = (): Rule[] => [
  blockComment('/*', '*/'),
  delimited('"', '"', { escape: '\\' }),
  delimited("'", "'", { escape: '\\' }),
  { ...delimited('(', ')', { escape: '\\' }), token: /(?<=url)\((?!\s*["'])/iy },
  on('\\', (scan) => scan.end++),
  on('{', (scan) => scan.open(block, '}')),
  on('}', (scan) => {
    if (scan.region.mode === block) scan.close();
    scan.endStatement();
  }),
  on(';', endStatement),
];
const block = new Mode(styleRules, { fold: 'inside' });

export const css: Grammar = {
  language: adapt(cssLanguage, {
    mends: { StringLiteral: escapes },
    // Old style sheets have hacks for Internet Explorer, such as `*zoom: 1`.
    unknown: {
      pattern: /\*(?<=[{;]\s*\*)(?=[\w-]+\s*:)|progid:[\w.]+\([^)]*\)/,
      except: /\/\*[^]*?\*\//,
      paint: retag([/'[^']*'|"[^"]*"/, tags.string]),
    },
    props: [
      styleTags({
        'Callee CallTag': tags.function(tags.variableName),
        VariableName: tags.special(tags.variableName),
        PseudoClassName: tags.attributeName,
        TagName: tags.keyword,
        LogicOp: tags.operatorKeyword,
      }),
    ],
  }),
  lexicon: new Mode(styleRules),
};
