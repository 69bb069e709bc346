import keywordRows from "@/keyboard/config/emojiKeywords.json";
import { SEARCH_PARAMETERS } from "@/keyboard/config/parameters/search";
import { KEYBOARD_RESOURCES } from "@/keyboard/config/resources";
import type { Scenario } from "@test/replay/scenario";

import { countTouches, TARGET_EMOJI } from "../../scripts/bench/searchTouches";
import { getSum } from "../../scripts/bench/statistics";
import { buildKeywordRows } from "../../scripts/resources/emojiCatalog";
import { type Keyboard, startKeyboard } from "./keyboard";

/** The first of `texts` is the newest clip. */
const createClipStores = (...texts: string[]) => ({
  shared: Object.fromEntries(
    texts.map((text, index) => [
      `clip:id${index}`,
      { version: 1, text, sequence: texts.length - index },
    ]),
  ),
});

const createRecentStores = (emoji: string) => ({
  local: { recentEmoji: { version: 1, items: [{ emoji, count: 1 }] } },
});

const startSearch = (query: string, scenario: Partial<Scenario> = {}) => {
  const keyboard = startKeyboard(scenario);
  keyboard.driver.swipeKey("emoji");
  keyboard.driver.typeText(query);
  return keyboard;
};

/** Returns the ids in the row below the query. An empty row has only `grid`. */
const listResultIds = ({ phone, driver }: Keyboard) => {
  const { y, height } = driver.findKey("query")!.cell;
  return phone.drawing.keys
    .filter(({ cell }) => Math.abs(cell.y - (y + height)) < 1)
    .map(({ id }) => id);
};

const findResultIds = (query: string, scenario: Partial<Scenario> = {}) =>
  listResultIds(startSearch(query, scenario));

const removeFromFont = (missingEmoji: string) =>
  jest
    .spyOn(KEYBOARD_RESOURCES, "isEmojiDrawable")
    .mockImplementation((emoji) => emoji !== missingEmoji);

afterEach(() => jest.restoreAllMocks());

describe("ranking", () => {
  const stores = createClipStores(...Array(30).fill("heart of the matter"));

  test("the target emoji take a mean of at most 6 touches", () => {
    const counts = Object.entries(TARGET_EMOJI).map(([word, emoji]) =>
      countTouches(word, emoji),
    );
    expect(getSum(counts) / counts.length).toBeLessThanOrEqual(6);
  });

  test("an emoji's whole name outranks more frequent emoji", () => {
    expect(findResultIds("eye")[0]).toBe("👁️");
  });

  test("every word of the query must match", () => {
    expect(findResultIds("heart zqx", { stores })).toEqual(["grid"]);
  });

  test("after two letters the first page has only emoji", () => {
    expect(findResultIds("he", { stores })).toEqual(findResultIds("he"));
  });

  test("after two letters clips start on the second page", () => {
    const keyboard = startSearch("he", { stores });
    keyboard.driver.tapKey("nextPage");
    expect(listResultIds(keyboard).slice(-2)).toEqual(["clip:0", "clip:1"]);
  });

  test.each([
    [320, 4],
    [375, 5],
    [390, 6],
  ])(
    "at %i pt a word shows %i emoji and the best clip",
    (width, emojiCount) => {
      expect(findResultIds("heart", { stores, traits: { width } })).toEqual([
        ...findResultIds("heart").slice(0, emojiCount),
        "clip:0",
      ]);
    },
  );

  test("a whole two-letter trigger shows on the first page", () => {
    const macros = [{ trigger: "he", expansion: "Good morning" }];
    expect(findResultIds("he", { macros })).toContain("macro:he");
  });

  test("text ranks by trigger, whole word, prefix and infix", () => {
    const ids = findResultIds("zqx", {
      traits: { width: 800 },
      macros: [{ trigger: "zqxy", expansion: "text" }],
      stores: createClipStores("azqx", "azqx zqxa", "zqxa zqx"),
    });
    expect(ids).toEqual(["macro:zqxy", "clip:2", "clip:1", "clip:0"]);
  });
});

describe("long text", () => {
  const padding = "some text ".repeat(999);
  const longText = `${padding}middlezqx ${padding}endzqx`;
  const newerTexts = Array(
    Math.ceil(SEARCH_PARAMETERS.maxWholeTextUnits / padding.length),
  ).fill(padding);

  test("a word in the middle of a long clip matches", () => {
    const stores = createClipStores(...newerTexts.slice(1), longText);
    expect(findResultIds("middlezqx", { stores })).toEqual([
      `clip:${newerTexts.length - 1}`,
    ]);
  });

  test.each([
    ["middlezqx", "grid"],
    ["endzqx", `clip:${newerTexts.length}`],
  ])("past the limit only a clip's ends match: %s gives %s", (query, id) => {
    const stores = createClipStores(...newerTexts, longText);
    expect(findResultIds(query, { stores })).toEqual([id]);
  });
});

describe("privacy", () => {
  const secrets: Partial<Scenario> = {
    host: "android",
    macros: [{ trigger: "key", expansion: "zqx" }],
    stores: createClipStores("zqx"),
  };

  test.each<[string, Partial<Scenario>, string[]]>([
    ["in a text field", {}, ["macro:key", "clip:0"]],
    ["in a password field", { field: "password" }, ["grid"]],
    ["on a locked phone", { traits: { isLocked: true } }, ["grid"]],
    ["on Android without Full Access", { fullAccess: false }, ["macro:key"]],
    [
      "on iOS without Full Access",
      { host: "ios", fullAccess: false },
      ["grid"],
    ],
    ["in Raw mode", { settings: { raw: true } }, ["clip:0"]],
  ])("results %s follow the panels' policy", (_, scenario, expectedIds) => {
    expect(findResultIds("zqx", { ...secrets, ...scenario })).toEqual(
      expectedIds,
    );
  });

  test.each(["", "f"])(
    "in a password field, the query %j reveals no recent emoji",
    (query) => {
      const stores = createRecentStores("🦊");
      expect(findResultIds(query, { field: "password", stores })).toEqual(
        findResultIds(query),
      );
    },
  );

  test("a query writes to neither store", () => {
    const { phone } = startSearch("zqx");
    phone.closeKeyboard();
    expect([
      ...phone.stores.shared.keys(),
      ...phone.stores.local.keys(),
    ]).toEqual([]);
  });
});

describe("emoji resources", () => {
  test("the bundled keywords match their generator", () => {
    expect(keywordRows).toEqual(buildKeywordRows());
  });

  test("the emoji panel loads no keywords", () => {
    const loadKeywords = jest.spyOn(KEYBOARD_RESOURCES, "loadEmojiKeywords");
    startKeyboard({ stores: createRecentStores("👍") }).driver.tapKey("emoji");
    expect(loadKeywords).not.toHaveBeenCalled();
  });

  test("a search loads the keywords once", () => {
    const loadKeywords = jest.spyOn(KEYBOARD_RESOURCES, "loadEmojiKeywords");
    startSearch("fire");
    expect(loadKeywords).toHaveBeenCalledTimes(1);
  });

  test("an emoji that the font lacks is not a result", () => {
    removeFromFont("🔥");
    expect(findResultIds("fire")).not.toContain("🔥");
  });

  test("a result doesn't offer a skin tone that the font lacks", () => {
    removeFromFont("👍🏽");
    const { outputs } = startSearch("thumbs").driver.findKey("👍")!;
    expect(outputs.slice(1)).toEqual(["👍", "👍🏻", "👍🏼", "👍🏾", "👍🏿"]);
  });

  test("a recent emoji offers its own tone, then the others in the font", () => {
    removeFromFont("👍🏽");
    const { driver } = startKeyboard({ stores: createRecentStores("👍🏾") });
    driver.tapKey("emoji");
    const { outputs } = driver.findKey("👍🏾")!;
    expect(outputs.slice(1)).toEqual(["👍🏾", "👍", "👍🏻", "👍🏼", "👍🏿"]);
  });

  test("only results are checked against the font", () => {
    const isDrawable = jest.spyOn(KEYBOARD_RESOURCES, "isEmojiDrawable");
    startSearch("#");
    expect(isDrawable.mock.calls).toEqual([["#️⃣"]]);
  });
});
