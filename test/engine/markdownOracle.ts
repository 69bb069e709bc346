import { type Node, Parser } from "commonmark";

/** A character of the rendered document, with the nodes that contain it. */
export interface RenderedCharacter {
  character: string;
  /** Outermost first, such as `["block_quote", "bullet", "paragraph"]`. */
  blocks: string[];
  /** Sorted and distinct, such as `["emph", "strong"]`. */
  styles: string[];
}

const STYLE_TYPES = ["code", "emph", "link", "strong"];

const listAncestry = (node: Node | null): Node[] =>
  node === null ? [] : [...listAncestry(node.parent), node];

const listBlockNames = (node: Node): string[] => {
  if (node.type === "item") return [node.listType];
  if (node.type === "heading") return [`h${node.level}`];
  return ["block_quote", "paragraph", "code_block"].includes(node.type)
    ? [node.type]
    : [];
};

/** Returns what the CommonMark reference parser shows, without whitespace. */
export const renderMarkdown = (source: string): RenderedCharacter[] => {
  const characters: RenderedCharacter[] = [];
  const walker = new Parser().parse(source).walker();
  for (let step = walker.next(); step !== null; step = walker.next()) {
    const ancestry = listAncestry(step.node);
    const blocks = ancestry.flatMap(listBlockNames);
    const styles = STYLE_TYPES.filter((style) =>
      ancestry.some(({ type }) => type === style),
    );
    for (const character of (step.node.literal ?? "").replace(/\s/g, ""))
      characters.push({ character, blocks, styles });
  }
  return characters;
};
