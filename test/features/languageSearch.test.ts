import { searchLanguages } from "@/features/Languages/services/languageSearch";

const searchTags = (query: string) =>
  searchLanguages(query).map(({ tag }) => tag);

test.each([
  ["german", "de"],
  [" DEUTSCH ", "de"],
  ["cestina", "cs"],
  ["Türkçe", "tr"],
  ["ελληνικα", "el"],
  ["укр", "uk"],
  ["İtaliano", "it"],
])("%j finds %s", (query, expectedTag) => {
  expect(searchTags(query)).toEqual([expectedTag]);
});

test("a name that starts with the query comes first", () => {
  expect(searchTags("ne")[0]).toBe("nl");
});

test("an empty query lists all languages", () => {
  expect(searchTags("")).toHaveLength(40);
});
