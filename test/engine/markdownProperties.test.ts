import * as fc from "fast-check";

import { activateEditKey } from "./editKeys";
import { startKeyboard } from "./keyboard";
import { renderMarkdown } from "./markdownOracle";
import { createPropertyParameters } from "./propertyParameters";

const PARAMETERS = createPropertyParameters(100);

const LIST_MENU = ["task", "numbered", "quote"];

const removeMarks = (notation: string) => notation.replace(/[‸«»]/g, "");

/** Returns the resulting text without its cursor, and the notice. */
const pressKeys = (notation: string, ...keyIds: string[]) => {
  const keyboard = startKeyboard({
    text: notation,
    settings: { layout: "markdown", raw: true },
  });
  const { phone } = keyboard;
  for (const keyId of keyIds) {
    const actionIndex = LIST_MENU.indexOf(keyId);
    if (actionIndex < 0) activateEditKey(keyboard, keyId);
    else phone.sendEvent({ type: "activateKey", keyId: "list", actionIndex });
    phone.runUntilIdle();
  }
  return { text: phone.field.value, isRefused: phone.notices.length > 0 };
};

const findCharacters = (text: string, character: string) =>
  renderMarkdown(text).filter((rendered) => rendered.character === character);

const getBlocks = (text: string, character: string) =>
  findCharacters(text, character)[0].blocks;

const renderWithoutStyle = (text: string, style: string) =>
  renderMarkdown(text).map((rendered) => ({
    ...rendered,
    styles: rendered.styles.filter((name) => name !== style),
  }));

/** Returns the letters x and o, in capitals where they have `style`. */
const formatStyledLetters = (text: string, style: string) =>
  renderMarkdown(text)
    .filter(({ character }) => "xo".includes(character))
    .map(({ character, styles }) =>
      styles.includes(style) ? character.toUpperCase() : character,
    )
    .join("");

// Selected letters are x, and the others are o.

const PUNCTUATION = [" ", " ", ",", ".", "(", ")", '"', "。", "é", "\u00a0"];
const PREFIXES = [
  "",
  "- ",
  "* ",
  "1. ",
  "10) ",
  "- [ ] ",
  "> ",
  "> - ",
  "## ",
  "- > ",
];

const joinPieces = (pieces: string[]) =>
  fc
    .array(fc.constantFrom(...pieces), { maxLength: 4 })
    .map((chosen) => chosen.join(""));

const createProse = (letter: string) =>
  joinPieces([letter, letter, ...PUNCTUATION]);

/** Includes elements, and delimiters that may or may not pair up. */
const createMarkup = (letter: string) =>
  joinPieces([
    ...[letter, letter, " ", " ", ",", "(", "*", "_", "`", "\\", "[", "]"],
    ...[
      `*${letter}*`,
      `**${letter}**`,
      `_${letter}_`,
      `\`${letter}\``,
      `[${letter}](u)`,
    ],
  ]);

const prefix = fc.constantFrom(...PREFIXES);

const createPartialLine = (createText: typeof createProse) =>
  fc
    .tuple(
      prefix,
      createText("o"),
      createText("x"),
      createText("x"),
      createText("o"),
    )
    .map(
      ([marker, before, head, tail, after]) =>
        `${marker}o${before}«${head}x${tail}»${after}`,
    );

const wholeLines = fc
  .tuple(
    fc.array(fc.tuple(prefix, createProse("x"), createProse("x")), {
      minLength: 1,
      maxLength: 3,
    }),
    fc.constantFrom("\n", "\n\n", "\r\n"),
  )
  .map(
    ([lines, lineBreak]) =>
      `«${lines.map(([marker, head, tail]) => `${marker}${head}x${tail}`).join(lineBreak)}»`,
  );

const plainSelections = fc.oneof(createPartialLine(createProse), wholeLines);

const formatSelectedLetters = (notation: string) =>
  notation.replace(/[^xo]/g, "").replaceAll("x", "X");

describe.each([
  ["bold", "strong"],
  ["italic", "emph"],
  ["inlineCode", "code"],
])("%s", (keyId, style) => {
  test("styles exactly the selected letters", () => {
    const property = fc.property(plainSelections, (notation) => {
      const { text } = pressKeys(notation, keyId);
      expect(formatStyledLetters(text, style)).toBe(
        formatSelectedLetters(notation),
      );
    });
    fc.assert(property, PARAMETERS);
  });

  test("keeps every character in its blocks", () => {
    const property = fc.property(plainSelections, (notation) => {
      const { text } = pressKeys(notation, keyId);
      expect(renderWithoutStyle(text, style)).toEqual(
        renderMarkdown(removeMarks(notation)),
      );
    });
    fc.assert(property, PARAMETERS);
  });

  test("twice restores the text", () => {
    const property = fc.property(plainSelections, (notation) => {
      expect(pressKeys(notation, keyId, keyId).text).toBe(
        removeMarks(notation),
      );
    });
    fc.assert(property, PARAMETERS);
  });

  test("styles what is typed between two taps", () => {
    const spaces = fc.constantFrom([], ["space"]);
    const property = fc.property(
      prefix,
      createProse("o"),
      spaces,
      (marker, before, gap) => {
        const notation = `${marker}o${before}‸`;
        const { text } = pressKeys(notation, keyId, "x", ...gap, keyId, "o");
        expect(formatStyledLetters(text, style)).toBe(
          `${formatSelectedLetters(notation)}Xo`,
        );
      },
    );
    fc.assert(property, PARAMETERS);
  });
});

describe.each([
  ["bold", "strong"],
  ["italic", "emph"],
])("%s among other markup", (keyId, style) => {
  const selections = createPartialLine(createMarkup);

  test("changes no character and no other style", () => {
    const property = fc.property(selections, (notation) => {
      const { text } = pressKeys(notation, keyId);
      expect(renderWithoutStyle(text, style)).toEqual(
        renderWithoutStyle(removeMarks(notation), style),
      );
    });
    fc.assert(property, PARAMETERS);
  });

  test("styles every selected letter if one lacks the style, or shows a notice", () => {
    const property = fc.property(selections, (notation) => {
      const { text, isRefused } = pressKeys(notation, keyId);
      fc.pre(
        !isRefused &&
          formatStyledLetters(removeMarks(notation), style).includes("x"),
      );
      expect(formatStyledLetters(text, style)).not.toContain("x");
    });
    fc.assert(property, PARAMETERS);
  });
});

test.each(["strong", "emph"])(
  "bold and italic together make the selection %s",
  (style) => {
    const orders = fc.shuffledSubarray(["bold", "italic"], { minLength: 2 });
    const property = fc.property(
      plainSelections,
      orders,
      (notation, keyIds) => {
        const { text } = pressKeys(notation, ...keyIds);
        expect(formatStyledLetters(text, style)).toBe(
          formatSelectedLetters(notation),
        );
      },
    );
    fc.assert(property, PARAMETERS);
  },
);

test("a link's label is the selection, whatever brackets it has", () => {
  const selections = createPartialLine((letter) =>
    joinPieces([letter, " ", "[", "]", ","]),
  );
  const property = fc.property(selections, (notation) => {
    const { text } = pressKeys(notation, "link");
    expect(formatStyledLetters(text, "link")).toBe(
      formatSelectedLetters(notation),
    );
  });
  fc.assert(property, PARAMETERS);
});

test("a code block shows exactly the selection, whatever backticks it has", () => {
  const code = joinPieces([
    "x",
    "`",
    "```",
    "\n```\n",
    "\n````",
    "\n~~~",
    "*x*",
  ]);
  const property = fc.property(prefix, code, (marker, tail) => {
    const { text } = pressKeys(`${marker}o «x${tail}» o`, "codeBlock");
    const shown = renderMarkdown(text).filter(({ blocks }) =>
      blocks.includes("code_block"),
    );
    expect(shown.map(({ character }) => character).join("")).toBe(
      `x${tail.replaceAll("\n", "")}`,
    );
  });
  fc.assert(property, PARAMETERS);
});

describe("lists", () => {
  const listMarker = fc.constantFrom("- ", "* ", "-   ", "1. ", "1) ");
  const firstMarker = fc.oneof(
    listMarker,
    fc.constantFrom("9. ", "10. ", "100. "),
  );
  const quote = fc.constantFrom("", "> ");
  const createIndent = (marker: string) => " ".repeat(marker.length);

  /** An item with the text o, and an item with the text x nested in it. */
  const nestedItems = fc
    .tuple(quote, firstMarker, listMarker)
    .map(
      ([margin, outer, inner]) =>
        `${margin}${outer}o\n${margin}${createIndent(outer)}${inner}x‸`,
    );

  test("indent nests an item in the one above", () => {
    const property = fc.property(
      quote,
      firstMarker,
      firstMarker,
      (margin, upper, lower) => {
        const { text } = pressKeys(
          `${margin}${upper}o\n${margin}${lower}x‸`,
          "indent",
        );
        const kind = /\d/.test(lower) ? "ordered" : "bullet";
        expect(getBlocks(text, "x")).toEqual(
          getBlocks(text, "o").toSpliced(-1, 0, kind),
        );
      },
    );
    fc.assert(property, PARAMETERS);
  });

  test("outdent puts an item at the depth of its parent", () => {
    const property = fc.property(nestedItems, (notation) => {
      const { text } = pressKeys(notation, "outdent");
      expect(getBlocks(text, "x")).toEqual(
        getBlocks(notation, "x").toSpliced(-3, 1),
      );
    });
    fc.assert(property, PARAMETERS);
  });

  test("a continued item is a sibling", () => {
    const property = fc.property(nestedItems, (notation) => {
      // Unlike a paragraph, a heading cannot be a lazy continuation of the item above.
      const { text } = pressKeys(notation, "continueLine", "heading", "z");
      expect(getBlocks(text, "z")).toEqual(getBlocks(text, "x").with(-1, "h1"));
    });
    fc.assert(property, PARAMETERS);
  });

  test("continuing an empty item makes it a sibling of its parent", () => {
    const property = fc.property(nestedItems, (notation) => {
      const { text } = pressKeys(notation, "continueLine", "continueLine", "z");
      expect(getBlocks(text, "z")).toEqual(getBlocks(text, "o"));
    });
    fc.assert(property, PARAMETERS);
  });

  test("continuing once for each level leaves all lists and quotes", () => {
    const property = fc.property(nestedItems, (notation) => {
      const swipes = getBlocks(notation, "x").map(() => "continueLine");
      expect(getBlocks(pressKeys(notation, ...swipes, "z").text, "z")).toEqual([
        "paragraph",
      ]);
    });
    fc.assert(property, PARAMETERS);
  });

  test.each([
    ["list", "bullet"],
    ["task", "bullet"],
    ["numbered", "ordered"],
  ])("%s nests the lines as they are indented", (keyId, kind) => {
    const property = fc.property(
      fc.array(fc.nat(3), { maxLength: 14, size: "max" }),
      (levels) => {
        const depths = [0];
        for (const level of levels)
          depths.push(Math.min(level, depths.at(-1)! + 1));
        const outline = depths
          .map((depth) => `${"  ".repeat(depth)}x`)
          .join("\n");
        const { text } = pressKeys(`«${outline}»`, keyId);
        expect(findCharacters(text, "x").map(({ blocks }) => blocks)).toEqual(
          depths.map((depth) => [...Array(depth + 1).fill(kind), "paragraph"]),
        );
      },
    );
    fc.assert(property, PARAMETERS);
  });

  test("a quote contains the selected blocks unchanged", () => {
    const property = fc.property(wholeLines, (lines) => {
      const source = `o\n\n${removeMarks(lines)}`;
      expect(renderMarkdown(pressKeys(`«${source}»`, "quote").text)).toEqual(
        renderMarkdown(source).map((rendered) => ({
          ...rendered,
          blocks: ["block_quote", ...rendered.blocks],
        })),
      );
    });
    fc.assert(property, PARAMETERS);
  });

  test.each(["list", ...LIST_MENU, "codeBlock", "comment"])(
    "%s twice restores the text",
    (keyId) => {
      const paragraphs = joinPieces([
        "x",
        " x",
        "\nx",
        "\n\nx",
        "\r\nx",
        "\n## x",
      ]);
      const property = fc.property(paragraphs, (tail) => {
        expect(pressKeys(`«x${tail}»`, keyId, keyId).text).toBe(`x${tail}`);
      });
      fc.assert(property, PARAMETERS);
    },
  );
});
