const DEVELOPMENT_DIRECTORIES = ["/dev/", "/test/"];

// If the path format changes, this source goes missing and the check fails.
const REQUIRED_SOURCE = "/src/services/device/deviceServices.ts";

/**
 * Throws unless `sources` are those of a release bundle. Expo writes them as
 * paths from the project root with a leading slash.
 */
export const assertReleaseSources = (sources: string[]): void => {
  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`The bundle does not contain ${REQUIRED_SOURCE}`);
  }
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_DIRECTORIES.some((directory) => source.startsWith(directory)),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The bundle contains development sources: ${developmentSources.join(", ")}`,
    );
  }
};
