import { isFieldEffect } from "@/keyboard/view/fieldText";
import type { Effect } from "@/schema/effects";
import type { EngineEvent } from "@/schema/events";

import { TaskQueue } from "../editors/scheduler";
import { SimulatedField } from "../editors/simulatedField";
import { type HostName, HOSTS } from "../replay/hosts";
import type { Runner } from "../replay/protocol";
import type { SimulatedPhone } from "../replay/simulatedPhone";
import { COMMAND_ACTIONS } from "./commandActions";
import { createPassiveEditor } from "./editors";
import type { Random } from "./random";
import { runRandomActions, startRandomPhone } from "./session";
import { TOUCH_ACTIONS } from "./touchActions";

/** Returns the text after the host's adapter has applied `batches`, one at a time. */
const applyThroughAdapter = (
  phone: SimulatedPhone,
  hostName: HostName,
  initialText: string,
  batches: Effect[][],
) => {
  const tasks = new TaskQueue();
  const field = new SimulatedField({
    ...phone.field.options,
    delayMs: 0,
    replyDelayMs: 0,
    keyDelayMs: 0,
  });
  field.isStrict = false;
  field.setText(initialText);
  const adapter = HOSTS[hostName].createAdapter({
    field,
    scheduler: { time: 0, scheduleTask: (_, task) => tasks.addTask(0, task) },
    getTraits: () => phone.host,
    sendEvent: () => {},
    reopenEngine: () => {},
  });
  const runAllTasks = () => {
    while (tasks.nextTime !== Infinity) tasks.runNextTask();
  };
  adapter.connect();
  runAllTasks();
  for (const batch of batches) {
    adapter.applyEffects(batch);
    runAllTasks();
  }
  return field.getText();
};

/**
 * A controller skips a `select` while it doesn't know the cursor's position. The
 * engine then keeps the selection itself, so the replay must skip it too.
 */
const removeSkippedSelect = (lastBatch: Effect[], events: EngineEvent[]) => {
  const hasNoSelection = events.some(
    (event) =>
      event.type === "fieldReport" &&
      event.report.source === "acknowledgement" &&
      event.report.selected === "",
  );
  if (hasNoSelection && lastBatch.at(-1)?.type === "select") lastBatch.pop();
};

/**
 * Throws unless a controller delivers every edit of its engine, whole and in
 * order. Only the keyboard changes the text, so timing must not affect it.
 */
export const runDeliverySession = (
  random: Random,
  runner: Runner,
  hostName: HostName,
) => {
  const batches: Effect[][] = [];
  const recorder: Runner = {
    sendRequest: (request, answerCall) => {
      const response = runner.sendRequest(request, answerCall);
      removeSkippedSelect(batches.at(-1) ?? [], response.events ?? []);
      const batch = response.effects.filter(isFieldEffect);
      if (batch.length > 0) batches.push(batch);
      return response;
    },
    close: () => {},
  };
  const editor = createPassiveEditor(random);
  const phone = startRandomPhone(random, recorder, {
    hostName,
    level: "controller",
    editor,
  });
  const initialText = phone.field.getText();
  runRandomActions(random, phone, [...TOUCH_ACTIONS, ...COMMAND_ACTIONS]);
  phone.closeKeyboard();
  phone.runUntilIdle();

  const actual = phone.field.getText();
  const expected = applyThroughAdapter(phone, hostName, initialText, batches);
  if (actual === expected) return;
  const { host } = phone;
  const details = { editor, host, initialText, batches, actual, expected };
  throw new Error(
    `The text differs from the engine's edits: ${JSON.stringify(details)}`,
  );
};
