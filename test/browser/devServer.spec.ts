import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

import { expect, test } from "@playwright/test";

import { getAppButton } from "./support/app";
import { expectNotesText, getNotesKeyboard } from "./support/devPage";
import { typeText } from "./support/keyboard";

/** Metro builds the development bundle on the first request. */
const BUILD_TIMEOUT_MS = 600_000;

const findFreePort = async () => {
  const server = createServer().listen(0, "localhost");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
};

let devServer: ChildProcess;
let devServerUrl: string;

test.beforeAll(async () => {
  const port = await findFreePort();
  devServerUrl = `http://localhost:${port}`;
  devServer = spawn("npm", ["run", "dev", "--", "--port", String(port)], {
    // CI turns off file watching, so an edit cannot reload the page under test.
    env: { ...process.env, CI: "1" },
    // A process group of its own, so that one signal stops npm and Metro.
    detached: true,
    stdio: ["ignore", "ignore", "inherit"],
  });
});

test.afterAll(() => {
  process.kill(-devServer.pid!);
});

test("`npm run dev` serves the app and a keyboard that types", async ({
  page,
}) => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  const errors: Error[] = [];
  page.on("pageerror", (error) => errors.push(error));
  await expect(() => page.request.get(devServerUrl)).toPass();
  await page.goto(devServerUrl);

  await typeText(getNotesKeyboard(page), "teh");

  await expectNotesText(page, "teh‸");
  await expect(getAppButton(page, "Continue")).toBeVisible();
  expect(errors).toEqual([]);
});
