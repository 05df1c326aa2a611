// Valid code that is hard to scan. Any run of a language's units is valid inside its enclosing construct,
// and inside each of its `quotes`, where it is not code.

const sample = (before, after, units, quotes = []) => ({
  before,
  around: (body) => before + body + after,
  units: units.map((unit) => `${unit}\n`),
  quotes,
});

const scriptUnits = [
  '  function a(b, c) {\n    const d = b / c / 2;\n    return /["\'{/]\\//g.test(d);\n  }',
  '  const t = `{ ${list.map((x) => `"${x}"`)}\n  // no comment\n  `;',
  '  if (a) {\n    b()\n  }\n  // between\n  else if (c)\n    d()\n  else {\n    e("}")\n  }',
  '  class A extends B {\n    m() {\n      switch (x) {\n        case 1:\n          y();\n      }\n    }\n  }',
  "  let o = {\n    a: [1, 2],\n    b: '//',\n  }\n  o.a\n    .join()",
];
const typedUnits = [
  '  interface I<A, B> {\n    a: Map<A, B>;\n    b(): void;\n  }',
  '  function g<A, B>(a: A): Result<A, B> {\n    return a! / 2 as B;\n  }',
];
const elementUnits = [
  '  const e = (\n    <A b="}" c={{ d: 1 }}>\n      it\'s // text\n      {x < 2 && <i />}\n    </A>\n  );',
];
const blockQuote = [['  /*\n', '  */\n']];
const script = (units) => sample('run(() => {\n', '});\n', [...scriptUnits, ...units], blockQuote);

const cUnits = [
  'static int f(int a, char *b) {\n  switch (a) {\n  case \'"\':\n    b = "{\\"";\n    break;\n  }\n  return 1;\n}',
  "#define OPEN(x) { x \\\n  // it's\n#if A\nint b;\n#endif",
  'struct s {\n  int a;\n  long b[2];\n} v = {\n  1,\n  {2, 3},\n};',
];

const pageUnits = [
  '  <div class="a>b" id=\'c\'>\n    it\'s <br> <b>bold</b>\n    <img src="x?a&b">\n  </div>',
  '  <script>\n    if (a < b) {\n      c = "<div>";\n    }\n  </script>',
  '  <style>\n    a > b {\n      color: red;\n    }\n  </style>',
  '  <ul>\n    <li>one\n    <li>two\n  </ul>',
];

export const samples = {
  javascript: script(elementUnits),
  jsx: script(elementUnits),
  typescript: script(typedUnits),
  tsx: script([...typedUnits, ...elementUnits]),
  c: sample('int first;\n', 'int last;\n', cUnits, blockQuote),
  cpp: sample(
    'namespace n {\n',
    '}\n',
    [...cUnits, "template <class A, class B>\nclass C : public D {\n  int f() {\n    return 1'000;\n  }\n};"],
    [...blockQuote, ['auto s = R"x(\n', ')x";\n']],
  ),
  java: sample(
    'public enum E implements A, B {\n  X,\n  Y;\n',
    '}\n',
    [
      '  @Override\n  <K, V> Map<K, V> f() throws A, B {\n    char c = \'{\';\n    return g("}");\n  }',
      '  String s = """\n    { " //\n    """;',
      '  static class I {\n    int[] a = {\n      1,\n      2,\n    };\n  }',
    ],
    blockQuote,
  ),
  go: sample(
    'package p\n\nfunc f() {\n\tswitch x {\n\tcase 1, 2:\n',
    '\t}\n}\n',
    [
      '\t\tfor i := 0; i < n; i++ {\n\t\t\ta, b := g(\'{\', "}")\n\t\t\tuse(a, b)\n\t\t}',
      '\t\ts := `\n{ \\` + t',
      '\t\tm := map[string]int{\n\t\t\t"a": 1,\n\t\t\t"b": 2,\n\t\t}',
    ],
    blockQuote,
  ),
  rust: sample(
    'impl<A, B> T for S<A, B> {\n',
    '}\n',
    [
      "  /// It's documented.\n  fn f<'a>(c: &'a str) -> Result<A, B> {\n    let q = ['\"', '{'];\n    g(q)\n  }",
      '  const R: &str = r#"\n    " { //\n  "#;',
      '  /* a /* { */\n   "\n  */',
      '  #[inline]\n  fn m(&self) {\n    match self.a {\n      None => println!("{}", 1),\n      _ => {}\n    }\n  }',
    ],
    [...blockQuote, ['  const Q: &str = r##"\n', '  "##;\n']],
  ),
  python: sample(
    'class A(B):\n  x = 1\n',
    'done()\n',
    [
      '  @tag\n  def f(self, a):\n    if a:\n      return "#("\n    # between\n    else:\n      return f"{a["k"]}"',
      '  d = {\n    "a": [1, 2],\n"b": 3,\n  }',
      '  s = """\ndef no():\n  """',
      '  try:\n    a = 1 + \\\n2\n  except E:\n    pass\n',
    ],
    [["  q = '''\n", "  '''\n"]],
  ),
  php: sample(
    '<html>\n<?php\nclass A {\n',
    '}\n?>\n</html>\n',
    [
      '  public function f($a) {\n    # it\'s\n    return "{$a["k"]} {" . \'}\';\n  }',
      '  function h() {\n    return <<<E\n      { "\n      E;\n  }',
      "  function p() {\n    ?>\n    <p>it's {</p>\n    <?php\n  }",
    ],
    [...blockQuote, ["  const Q = <<<'Q'\n", '  Q;\n']],
  ),
  sql: sample(
    'BEGIN;\n',
    'COMMIT;\n',
    [
      "SELECT a, '\\' AS b\n  FROM t -- it's\n  WHERE c = ';(';",
      'CREATE TABLE "t;" (\n  a int,\n  b text\n);',
      "INSERT INTO t VALUES\n  (1, 'it''s'),\n  (2, 'it\\'s\n;');",
    ],
    blockQuote,
  ),
  html: sample('<html>\n<body>\n', '</body>\n</html>\n', pageUnits, [['<!--\n', '-->\n']]),
  css: sample(
    '@media print {\n',
    '}\n',
    ['  a:hover, .b {\n    content: "}";\n    top: 1px;\n  }', '  #c {\n    background: url(//x;y);\n  }'],
    blockQuote,
  ),
  json: sample(
    '{"list": [\n',
    '  null\n]}\n',
    ['  {\n    "a": "}\\",",\n    "b": [1, true]\n  },', '  "// no comment",', '  // it is " one'],
    blockQuote,
  ),
  xml: sample(
    '<?xml version="1.0"?>\n<root>\n',
    '</root>\n',
    ['  <a b=">" c=\'"\'>\n    it\'s &lt;\n    <e/>\n  </a>', '  <?pi <a> ?>\n  <n:m\n    k="v">t</n:m>'],
    [
      ['<!--\n', '-->\n'],
      ['<![CDATA[\n', ']]>\n'],
    ],
  ),
  yaml: sample(
    'root:\n  list:\n  - first\n',
    'last: 1\n',
    [
      "  - a: # c\n      b: 1\n    c: it's [",
      '  - run: |\n      echo "{\n      k: v\n    d: true',
      '  - [1,\n     "]",\n     3]',
      '  - "a\n    b: c"',
    ],
    [['  - |\n', '', '    ']],
  ),
  markdown: sample(
    '# Title\n\n',
    '# End\n',
    [
      '## Part\n\nSome *text*\nand `code`.\n',
      '```\n# no heading\n\n- no item\n```\n',
      '- one\n  - two\n    - three\n\n      more\n- four\n\nAfter.\n',
      'Title\n-----\n\n| a | b |\n|---|---|\n| 1 | 2 |\n',
    ],
    [
      ['````\n', '````\n\n'],
      ['<!--\n', '-->\n\n'],
    ],
  ),
  shell: sample(
    'main() {\n',
    '}\n',
    ["  if [ \"$a\" = '}' ]; then\n    echo ${#b} a#b # it's\n  fi", '  cat <<-E\n\t" $(x)\n\tE'],
    [["  cat <<'Q'\n", 'Q\n']],
  ),
  ini: sample('; start\n', '[end]\n', ['[a]\npath=C:\\dir\\\nk = "v"', "# it's\nn=1"]),
  rc: sample(
    'IDR_M MENU\nBEGIN\n',
    'END\n',
    ['  POPUP "a ""END"""\n  BEGIN\n    MENUITEM L"c:\\\\", 0x3fL\n  END', "  MENUITEM SEPARATOR // it's"],
    blockQuote,
  ),
};
