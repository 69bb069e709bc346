import { readdirSync, readFileSync, statSync } from "node:fs";
import { createServer } from "node:http";
import { extname, join } from "node:path";

// Serves an exported dev page on the loopback interface.
// Usage: tsx test/browser/support/serveBuild.ts DIRECTORY PORT

const CONTENT_TYPES: Record<string, string> = {
  ".css": "text/css",
  ".html": "text/html",
  ".js": "text/javascript",
  ".svg": "image/svg+xml",
};

const [buildDirectory, port] = process.argv.slice(2);

const contentsByPath = new Map(
  readdirSync(buildDirectory, { recursive: true, encoding: "utf8" })
    .filter((path) => statSync(join(buildDirectory, path)).isFile())
    .map((path) => [`/${path}`, readFileSync(join(buildDirectory, path))]),
);

createServer(({ url = "/" }, response) => {
  const path = url === "/" ? "/index.html" : url;
  const content = contentsByPath.get(path);
  if (content === undefined) {
    response.writeHead(404).end();
    return;
  }
  const contentType =
    CONTENT_TYPES[extname(path)] ?? "application/octet-stream";
  response.writeHead(200, { "Content-Type": contentType }).end(content);
}).listen(Number(port), "localhost");
