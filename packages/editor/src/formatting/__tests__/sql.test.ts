import { formatSql } from '../formatters/sql';
import { formatting } from './harness';

jest.mock('node-sql-parser', () => jest.requireActual('../unusedModule').default);

const sql = formatting(formatSql, 'sql');

test('a string that ends in a backslash ends there', async () => {
  expect(await sql("select 'C:\\', 'x,y' -- it's")).toBe("select\n  'C:\\',\n  'x,y' -- it's\n");
});

test.each([
  'a::int',
  "'it\\'s, ok'",
  "E'it\\'s, ok'",
  "N'a,b'",
  "q'[it's, ok]'",
  "'a  \n  b'",
  '`a b`',
  '[a b]',
  '$$ a,b $$',
  '@a',
  '@@version',
  ':name',
  '$1',
  '?',
  '%s',
  '&name',
  '${a}',
  "{{ ref('a') }}",
  "a ->> 'b'",
  "a #> '{b}'",
  'a <=> b',
  '1.5e-3',
  'DATE_ADD(a, b)',
  "'a'\n  'b'",
])('%j survives', async (expression) => {
  expect(await sql(`select ${expression},2`)).toBe(`select\n  ${expression},\n  2\n`);
});

test('an operator may touch a variable or a parameter', async () => {
  expect(await sql('select @a=@@b,c=?,d=:e,f=-1')).toBe(
    'select\n  @a = @@b,\n  c = ?,\n  d = :e,\n  f = -1\n',
  );
});

test('a hyphenated table name is not a subtraction', async () => {
  expect(await sql('select a-b from my-project.c.d')).toBe('select\n  a - b\nfrom\n  my-project.c.d\n');
});

test('a MySQL comment stays a comment, and a temporary table stays a table', async () => {
  expect(await sql('select 1 # a, from b\nfrom t')).toBe('select\n  1 # a, from b\nfrom\n  t\n');
  expect(await sql('select 1 from #t where a=1')).toBe('select\n  1\nfrom\n  #t\nwhere\n  a = 1\n');
});

test.each([
  'GO',
  '/',
  '\\set a  1',
  '.mode csv',
  'DELIMITER //\ncreate procedure p() begin select 1; end//\nDELIMITER ;',
  "COPY t (a, b) FROM stdin;\n1\tit's  x\n\\.",
])('the client lines %j stay as they are', async (lines) => {
  expect(await sql(`select 1;\n${lines}\n\nselect 2;`)).toBe(`select\n  1;\n${lines}\n\nselect\n  2;\n`);
});

test.each(["select 1;\nGO\nselect 'a", 'select 1;\nGO\nselect a)', 'select 1;\n\nselect (a', '\n\n/* a'])(
  '%j is refused, with its line',
  async (text) => {
    await expect(sql(text)).rejects.toThrow(/^Line 3: /);
  },
);
