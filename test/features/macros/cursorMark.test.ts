import { setCursorMark } from "@/features/Macros/services/cursorMark";

test.each([
  ["goes at the cursor", "log()", 4, "log($|$)"],
  ["goes at the end without a cursor", "log()", Infinity, "log()$|$"],
  ["moves forward", "a$|$bc", 5, "ab$|$c"],
  ["moves back", "ab$|$c", 1, "a$|$bc"],
  ["stays if the cursor is inside it", "a$|$b", 2, "a$|$b"],
  ["never splits a surrogate pair", "a😀", 2, "a$|$😀"],
])("the mark %s", (_name, expansion, index, expected) => {
  expect(setCursorMark(expansion, index)).toBe(expected);
});
