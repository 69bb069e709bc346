import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import { MARKDOWN } from "@/keyboard/config/parameters/markdown";
import { containsWhitespace, isLetterOrDigit } from "@/records/characters";

import type { Stop } from "../../field/stops";
import { countLeading } from "../lines";
import type { TextRange } from "../markdownSyntax";
import { type Excerpt, isEmptyRange } from "../plans/excerpt";
import {
  createInsertion,
  createPlan,
  createRefusal,
  mapIndex,
  normalizeEdits,
  type Plan,
} from "../plans/plan";
import { type InlineElement, parseInline } from "./inlineSyntax";
import {
  clipRanges,
  createEscape,
  expandRange,
  findProse,
  listMarkerRemovals,
  overlapsRange,
} from "./textRanges";

const { linkPlaceholder } = MARKDOWN;

const NO_SPAN: TextRange = { start: 0, end: 0 };

const isAddress = (text: string): boolean => {
  const schemeLength = countLeading(text, isLetterOrDigit);
  return (
    !containsWhitespace(text) &&
    ((schemeLength > 0 && text.startsWith("://", schemeLength)) ||
      MARKDOWN.addressPrefixes.some((prefix) => text.startsWith(prefix)))
  );
};

/** Returns the stops at the placeholder of a link and at its end. */
const listLinkStops = (linkEnd: number): Stop[] => [
  { position: linkEnd - 1, placeholder: linkPlaceholder },
  { position: linkEnd, placeholder: "" },
];

/** The address at `range` becomes the target, and the cursor goes to the empty label. */
const planAddressLink = (excerpt: Excerpt, range: TextRange): Plan => {
  const address = excerpt.text.slice(range.start, range.end);
  const isBalanced = address.split("(").length === address.split(")").length;
  const scheme = address.startsWith("www.") ? MARKDOWN.defaultScheme : "";
  const edits = [
    createInsertion(range.start, (isBalanced ? "[](" : "[](<") + scheme),
    createInsertion(range.end, isBalanced ? ")" : ">)"),
  ];
  return {
    ...createPlan(excerpt, edits),
    cursor: range.start + 1,
    span: NO_SPAN,
    stops: [{ position: mapIndex(edits, range.end, false), placeholder: "" }],
  };
};

/** The cursor goes to `label` if that is empty, and otherwise to the placeholder. */
const planLabelLink = (excerpt: Excerpt, label: TextRange): Plan => {
  const { text } = excerpt;
  const escapes = parseInline(text, [label])
    .literals.filter(
      (index) =>
        "[]".includes(text[index]) ||
        (text[index] === "\\" && index === label.end - 1),
    )
    .map((index) => createEscape(text, index));
  const closing = `](${linkPlaceholder})`;
  const edits = isEmptyRange(label)
    ? [createInsertion(label.start, `[${closing}`)]
    : normalizeEdits(text, [
        createInsertion(label.start, "["),
        ...escapes,
        createInsertion(label.end, closing),
      ]);
  const stops = listLinkStops(mapIndex(edits, label.end, false));
  return {
    ...createPlan(excerpt, edits),
    cursor: isEmptyRange(label) ? label.start + 1 : stops[0].position,
    span: { start: label.start + 1, end: stops[1].position - closing.length },
    stops,
  };
};

/** Links cannot nest, so the cursor goes to the target. An unfilled, selected link is removed. */
const planExistingLink = (excerpt: Excerpt, link: InlineElement): Plan => {
  const isUnfilled =
    excerpt.text.slice(link.contentEnd + 2, link.end - 1) === linkPlaceholder;
  if (isUnfilled && !isEmptyRange(excerpt.selection))
    return createPlan(excerpt, listMarkerRemovals(link));
  return {
    ...createPlan(excerpt, []),
    cursor: link.end - 1,
    span: NO_SPAN,
    stops: listLinkStops(link.end).slice(isUnfilled ? 0 : 1),
  };
};

/** A link cannot span blocks, so only the first selected one becomes its label. */
export const planLink = (excerpt: Excerpt): Plan => {
  const { text, selection } = excerpt;
  const { blocks } = findProse(excerpt.lines);
  const selected = isEmptyRange(selection)
    ? selection
    : clipRanges(text, blocks, selection).at(0);
  if (selected === undefined)
    return createRefusal(excerpt, EDIT_NOTICES.unmarkableSelection);
  const { elements } = parseInline(text, blocks);
  const range = isEmptyRange(selected)
    ? selected
    : expandRange(selected, elements);
  const link = elements.find(
    (element) => element.kind === "link" && overlapsRange(element, range),
  );
  if (link !== undefined) return planExistingLink(excerpt, link);
  return isAddress(text.slice(range.start, range.end))
    ? planAddressLink(excerpt, range)
    : planLabelLink(excerpt, range);
};
