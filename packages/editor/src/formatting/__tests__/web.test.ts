import { formatCss } from '../formatters/css';
import { formatHtml } from '../formatters/html';
import { formatScript } from '../formatters/script';
import { formatting } from './harness';

describe('scripts', () => {
  const javascript = formatting(formatScript, 'javascript');

  test('use the indentation settings', async () => {
    expect(await javascript('if(a){b()}', { indentSize: 4 })).toBe('if (a) {\n    b();\n}\n');
    expect(await javascript('if(a){b()}', { useTabs: true })).toBe('if (a) {\n\tb();\n}\n');
  });

  test('give the line of a parse error', async () => {
    await expect(javascript('a;\nif (')).rejects.toThrow(/^Line 2: Unexpected token$/);
  });

  test('keep the insides of template strings', async () => {
    const text = 'css`a{b:c}  \n`;\nhtml`<p   >x</p>`;\n';
    expect(await javascript(text)).toBe(text);
  });

  test('keep the quotes of keys, and a shebang', async () => {
    const text = '#!/usr/bin/env node\nx = { "a": 1 };\n';
    expect(await javascript(text)).toBe(text);
  });

  test('leave a blank document as it is', async () => {
    expect(await javascript(' \n\n')).toBe(' \n\n');
  });

  test('tell a TypeScript cast from a TSX element', async () => {
    expect(await formatting(formatScript, 'typescript')('x=<T>y')).toBe('x = <T>y;\n');
    expect(await formatting(formatScript, 'tsx')('f=<T,>(a:T)=><b/>')).toBe('f = <T,>(a: T) => <b />;\n');
  });
});

describe('CSS', () => {
  const css = formatting(formatCss, 'css');

  test('keeps strings and comments', async () => {
    expect(await css('a{content:"x;  y"/* a  b */}')).toBe('a {\n  content: "x;  y"; /* a  b */\n}\n');
  });

  test('gives the line of an unclosed block', async () => {
    await expect(css('a{}\nb{')).rejects.toThrow(/^Line 2: .*Unclosed block/);
  });
});

describe('HTML', () => {
  const html = formatting(formatHtml, 'html');

  test('formats scripts and styles, but not their strings', async () => {
    expect(await html('<style>a{b:c}</style><script>x=css`a{b:c}`</script>')).toBe(
      '<style>\n  a {\n    b: c;\n  }\n</style>\n<script>\n  x = css`a{b:c}`;\n</script>\n',
    );
  });

  test('keeps preformatted text', async () => {
    expect(await html('<div><pre>a  \n   b</pre></div>')).toMatch(/<pre>\n?a {2}\n {3}b<\/pre/);
  });

  test('never wraps a template tag', async () => {
    const tag = `{% if ${'some_name and '.repeat(10)}x %}`;
    expect(await html(`<p>${tag}a{% endif %}</p>`)).toContain(tag);
  });

  test('gives the line of a stray closing tag', async () => {
    await expect(html('<div>\n</span>')).rejects.toThrow(/^Line 2: Unexpected closing tag "span"/);
  });
});
