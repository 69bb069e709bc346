import type { Random } from "./random";
import { INLINE_PIECES, LONG_PIECES, SCRIPT_PIECES } from "./texts";

const INDENTS = ["", "", "", " ", "  ", "   ", "    ", "\t", "\t\t"];

const MARKDOWN = {
  prefixes: [
    ..."- |* |+ |-   |-\t|1. |9) |10. |- [ ] |* [x] |> |>|> > |> - ".split("|"),
    ..."# |## |###### |#|- # ".split("|"),
  ],
  pieces: [
    ..."one two **bold** *italic* ***both*** __strong__ _it_ snake_case".split(
      " ",
    ),
    ..."`code` ``a`b`` [text](url) [a](https://a.b) ![i](x) <b> \\* &amp;".split(
      " ",
    ),
    ..."https://example.com/a_(b) www.example.com me@example.com".split(" "),
    ..."* ** ` [ ] ( ) \\ ! # |".split(" "),
    ...[" ", " ", " ", " ", ". ", '"quoted." '],
  ],
  wholeLines: "```,```ts,````,~~~,---,===,* * *,| a | b |,| --- |,-,>,1.".split(
    ",",
  ),
};

const CODE = {
  prefixes: ["// ", "//", "# ", "-- ", "/// ", "#!", "return "],
  pieces: [..."const value = getURL( a, b ); { } x-- 'it' //".split(" "), " "],
  // U+FFFC stands for an attachment.
  wholeLines: ["}", "//", "#", "  ", "\ufffc"],
};

type Syntax = typeof CODE;

const createPiece = (random: Random, syntax: Syntax) =>
  random.pickItem(
    random.pickWeighted([
      [syntax.pieces, 85],
      [INLINE_PIECES, 8],
      [SCRIPT_PIECES, 5],
      [LONG_PIECES, 2],
    ]),
  );

const createLine = (random: Random, syntax: Syntax) => {
  if (random.getBoolean(0.12)) return "";
  const indent = random.pickItem(INDENTS);
  if (random.getBoolean(0.1))
    return indent + random.pickItem(syntax.wholeLines);
  const prefix = random.getBoolean(0.6) ? random.pickItem(syntax.prefixes) : "";
  const pieces = random.createList(5, () => createPiece(random, syntax));
  return indent + prefix + pieces.join(random.pickItem(["", " "]));
};

/** Returns Markdown or code, with a ‸ cursor or a «selection» at any code point. */
export const createDocumentNotation = (random: Random) => {
  const syntax = random.getBoolean(0.7) ? MARKDOWN : CODE;
  const lines = random.createList(6, () => createLine(random, syntax));
  const codePoints = [...lines.join(random.pickItem(["\n", "\n", "\r\n"]))];
  const lineEnds = [...codePoints, "\n"].flatMap((codePoint, index) =>
    codePoint === "\n" ? [index] : [],
  );
  const pickIndex = () => {
    const index = random.getBoolean(0.4)
      ? random.pickItem(lineEnds)
      : random.getInteger(0, codePoints.length);
    return codePoints[index - 1] === "\r" ? index - 1 : index;
  };

  const [start, end] = [pickIndex(), pickIndex()].sort((a, b) => a - b);
  const before = codePoints.slice(0, start).join("");
  const middle = codePoints.slice(start, end).join("");
  const after = codePoints.slice(end).join("");
  return random.pickItem([
    `${before}«${middle}»${after}`,
    `${before}‸${middle}${after}`,
    `${before}${middle}‸${after}`,
  ]);
};
