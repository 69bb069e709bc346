/**
 * Returns the source of each outermost `{…}` in `text` whose closing brace is
 * present. Text between the objects is skipped; the objects are not validated.
 */
export const findClosedObjects = (text: string): string[] => {
  const sources: string[] = [];
  let depth = 0;
  let start = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index += 1) {
    const character = text[index];
    if (isInString) {
      if (character === "\\") index += 1;
      else if (character === '"') isInString = false;
    } else if (character === "{") {
      if (depth === 0) start = index;
      depth += 1;
    } else if (depth > 0 && character === '"') {
      isInString = true;
    } else if (depth > 0 && character === "}") {
      depth -= 1;
      if (depth === 0) sources.push(text.slice(start, index + 1));
    }
  }
  return sources;
};
