import { listSettings, type Schema, type Setting } from "../model";
import {
  escapeName,
  formatCall,
  formatFile,
  formatInstance,
  formatString,
  formatType,
} from "./syntax";

const VALUE_PARSERS = `private fun parseRange(value: Any?, min: Int, max: Int): Int? {
    val number = (value as? Number)?.toDouble()?.takeIf { it.isFinite() } ?: return null
    return Math.round(number.coerceIn(min.toDouble(), max.toDouble())).toInt()
}

private fun parseIdList(value: Any?, maxCount: Int): List<String>? =
    (value as? List<*>)?.filterIsInstance<String>()?.filter { it != "" }?.distinct()?.take(maxCount)`;

/** Returns an expression that is null if the stored value is invalid. */
const formatParsing = ({ name, type, definition }: Setting): string => {
  const json = `fields[${formatString(name)}]`;
  switch (definition.type) {
    case "boolean":
      return `${json} as? Boolean`;
    case "range":
      return `parseRange(${json}, ${definition.min}, ${definition.max})`;
    case "choice":
      return `${formatType(type)}.fromJsonName(${json})`;
    case "idList":
      return `parseIdList(${json}, ${definition.maxCount})`;
  }
};

const formatEntry = ({ name, definition }: Setting): string => {
  const suffix = definition.type === "choice" ? ".jsonName" : "";
  return `${formatString(name)} to ${escapeName(name)}${suffix}`;
};

export const emitKotlinSettings = (schema: Schema): string => {
  const settings = listSettings(schema);
  const instance = formatInstance(
    "Settings",
    settings.map((setting) => [
      setting.name,
      `${formatParsing(setting)} ?: base.${escapeName(setting.name)}`,
    ]),
  );
  return formatFile([
    VALUE_PARSERS,
    "/** Clamps numbers. A missing or invalid field takes its value from [base]. */\n" +
      `fun parseSettings(fields: Map<String, Any?>, base: Settings = DEFAULT_SETTINGS): Settings = ${instance}`,
    `fun Settings.toFields(): Map<String, Any?> = ${formatCall("mapOf", settings.map(formatEntry))}`,
  ]);
};
