import { listSettings, type Schema, type Setting } from "../model";
import { formatItems } from "../text";
import {
  escapeName,
  formatBlock,
  formatFile,
  formatString,
  formatType,
  INDENT_WIDTH,
} from "./syntax";

const VALUE_PARSERS = `private func parseRange(_ value: JSONValue, min: Double, max: Double) -> Int? {
  guard let number = value.number, number.isFinite else { return nil }
  return Int((Swift.max(min, Swift.min(max, number)) + 0.5).rounded(.down))
}

private func parseIdList(_ value: JSONValue, maxCount: Int) -> [UTF16Text]? {
  guard let items = value.array else { return nil }
  var seenIds: Set<UTF16Text> = [""]
  let ids = items.map { UTF16Text($0.text) }.filter { seenIds.insert($0).inserted }
  return Array(ids.prefix(maxCount))
}`;

/** Returns an expression that is nil if the stored value is invalid. */
const formatParsing = ({ name, type, definition }: Setting): string => {
  const json = `fields[field: ${formatString(name)}]`;
  switch (definition.type) {
    case "boolean":
      return `${json}.bool`;
    case "range":
      return `parseRange(${json}, min: ${definition.min}, max: ${definition.max})`;
    case "choice":
      return `${formatType(type)}(rawValue: ${json}.text)`;
    case "idList":
      return `parseIdList(${json}, maxCount: ${definition.maxCount})`;
  }
};

const formatJsonValue = ({ name, definition }: Setting): string => {
  const value = escapeName(name);
  switch (definition.type) {
    case "boolean":
      return `.bool(${value})`;
    case "range":
      return `.number(Double(${value}))`;
    case "choice":
      return `.string(${value}.rawValue)`;
    case "idList":
      return `.array(${value}.map { .string($0.string) })`;
  }
};

export const emitSwiftSettings = (schema: Schema): string => {
  const settings = listSettings(schema);
  // One statement per setting: the type checker is slow on one large call.
  const assignments = settings.map(
    (setting) =>
      `settings.${setting.name} = ${formatParsing(setting)} ?? base.${setting.name}`,
  );
  const entries = settings.map(
    (setting) => `${formatString(setting.name)}: ${formatJsonValue(setting)}`,
  );
  return formatFile([
    VALUE_PARSERS,
    "/// Clamps numbers. A missing or invalid field takes its value from `base`.\n" +
      formatBlock(
        "func parseSettings(_ fields: JSONObject, base: Settings = defaultSettings) -> Settings",
        ["var settings = base", ...assignments, "return settings"],
      ),
    formatBlock("extension Settings", [
      formatBlock("var fields: JSONObject", [
        formatItems("[", entries, "]", INDENT_WIDTH),
      ]),
    ]),
  ]);
};
