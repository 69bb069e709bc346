import { insertMarkup } from "@/features/Macros/services/variables";

const insertInto = (expansion: string, cursorIndex: number, markup: string) =>
  insertMarkup({ expansion, variables: false }, cursorIndex, markup);

test.each([
  ["goes at the cursor", "log()", 4, "log($|$)"],
  ["goes at the end without a cursor", "log()", Infinity, "log()$|$"],
  ["never splits a surrogate pair", "a😀", 2, "a$|$😀"],
])("markup %s", (_name, expansion, cursorIndex, expected) => {
  expect(insertInto(expansion, cursorIndex, "$|$").expansion).toBe(expected);
});

test("the cursor follows the markup", () => {
  expect(insertInto("ab", 1, "{{date}}").cursorIndex).toBe(9);
});

test.each([
  ["a variable", "", "{{date}}", true],
  ["the first cursor mark", "{{ name }}", "$|$", false],
  ["a second cursor mark", "$|$", "$|$", true],
])("%s sets the option as needed", (_name, expansion, markup, expected) => {
  expect(insertInto(expansion, 0, markup).variables).toBe(expected);
});
