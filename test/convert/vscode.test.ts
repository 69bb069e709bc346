import { convertText, readSample } from "./convertHelpers";

const convertBody = (body: unknown) =>
  convertText(JSON.stringify({ Name: { prefix: "a", body } }));

test("the sample converts", () => {
  expect(convertText(readSample("snippets.code-snippets")).macros).toEqual([
    { trigger: "log", expansion: "console.log($|$);" },
    { trigger: "cl", expansion: "console.log($|$);" },
    {
      trigger: "forof",
      expansion: "for (const item$|$ of $|$) {\n\t$|$\n}",
      variables: true,
    },
    {
      trigger: "stamp",
      expansion: "Zoë, {{date}}: {{clipboard}}",
      variables: true,
    },
  ]);
});

test.each([
  ["${1:a ${2:b}} c", "a b$|$ c"],
  ["$1 = ${1:i}", "i$|$ = i$|$"],
  ["${1|a\\,b,c|}", "a,b$|$"],
  ["\\$1 \\} \\\\ \\n $ }", "$1 } \\ \\n $ }"],
  ["${TM_SELECTED_TEXT:text}${TM_FILENAME:file}", "textfile"],
  ["{{ $1 }}", "{{ $|$ }}"],
  ["{{ $1 }} $0", "{{'{{'}} $|$ }} $|$"],
])("%s gives %s", (body, expansion) => {
  expect(convertBody(body).macros).toMatchObject([{ expansion }]);
});

test.each([
  ["do { $0 } while ($1)", "text order"],
  ["<$1></$1>", "linked stops"],
  ["${1|a,b|}", "first of its choices"],
])("%s has a note: %s", (body, note) => {
  expect(convertBody(body).notes).toEqual([expect.stringContaining(note)]);
});

test.each([
  ["${1/a/b/}", "regular expression"],
  ["$UUID", "$UUID has no equivalent"],
  ["${1:a", "no closing }"],
  ["${1:a$1}", "includes itself"],
  ["${1:".repeat(51), "nested too deeply"],
  [7, "isn't text"],
])("%s is skipped: %s", (body, reason) => {
  expect(convertBody(body).skipped).toEqual([expect.stringContaining(reason)]);
});

test("a JSON error has its position", () => {
  expect(() => convertText('{\n"a": {} "b": {}}')).toThrow(
    "line 2, column 9: comma expected",
  );
});

test("JSON that overflows the parser's stack is refused", () => {
  expect(() => convertText(`{"a":${"[".repeat(1e5)}`)).toThrow(
    "nested too deeply",
  );
});
