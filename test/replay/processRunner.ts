import { execFileSync, spawn } from "node:child_process";
import {
  closeSync,
  constants,
  mkdtempSync,
  openSync,
  readSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { EngineEvent } from "@/schema/events";

import type {
  CallHandler,
  Measurement,
  MeasureRequest,
  Request,
  Response,
  Runner,
} from "./protocol";

const NEWLINE = 0x0a;

/** Node's own child pipes are asynchronous; a FIFO allows blocking reads. */
const openPipe = () => {
  const directory = mkdtempSync(join(tmpdir(), "runner-"));
  const path = join(directory, "pipe");
  execFileSync("mkfifo", [path]);
  // Opening one end of a FIFO blocks unless the other end is already open.
  const temporaryReader = openSync(
    path,
    constants.O_RDONLY | constants.O_NONBLOCK,
  );
  const writer = openSync(path, "w");
  const reader = openSync(path, "r");
  closeSync(temporaryReader);
  rmSync(directory, { recursive: true });
  return { reader, writer };
};

const rejectCall: CallHandler = ({ call }) => {
  throw new Error(`Unexpected "${call}" call outside a controller request`);
};

/** Talks to a runner process over its standard input and output. */
export class ProcessRunner implements Runner {
  private readonly input = openPipe();
  private readonly output = openPipe();
  private readonly buffer = Buffer.alloc(1 << 16);

  constructor([command, ...args]: string[]) {
    spawn(command, args, {
      stdio: [this.input.reader, this.output.writer, "inherit"],
    });
    closeSync(this.input.reader);
    closeSync(this.output.writer);
  }

  sendRequest(request: Request, answerCall = rejectCall): Response {
    let message = this.exchangeJson(request, request.type);
    while ("call" in message) {
      const answer = { result: answerCall(message) ?? null };
      message = this.exchangeJson(answer, request.type);
    }
    return message;
  }

  measureEvents(events: EngineEvent[]): Measurement {
    return this.exchangeJson(
      { type: "measure", events } satisfies MeasureRequest,
      "measure",
    );
  }

  close() {
    closeSync(this.input.writer);
    closeSync(this.output.reader);
  }

  private exchangeJson(message: object, requestType: string) {
    writeFileSync(this.input.writer, `${JSON.stringify(message)}\n`);
    const chunks: Buffer[] = [];
    while (chunks.at(-1)?.at(-1) !== NEWLINE) {
      const byteCount = readSync(this.output.reader, this.buffer);
      if (byteCount === 0)
        throw new Error(`The runner exited during a "${requestType}" request`);
      chunks.push(Buffer.from(this.buffer.subarray(0, byteCount)));
    }
    return JSON.parse(Buffer.concat(chunks).toString());
  }
}
