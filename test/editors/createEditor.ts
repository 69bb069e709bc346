import type { Host } from "@/schema/events";

import type {
  EditorCallback,
  EditorEnvironment,
  PlatformEditor,
} from "./editorModel";
import type { EditorOptions } from "./editorOptions";
import { TaskQueue } from "./scheduler";
import { SimulatedField } from "./simulatedField";

/** Connects an editor model to a field that holds `notation`, with no keyboard. */
export const createEditor = <Editor extends PlatformEditor>(
  EditorClass: new (
    environment: EditorEnvironment,
    sendCallback: (callback: EditorCallback) => void,
  ) => Editor,
  notation: string,
  options: Partial<EditorOptions> = {},
  returnAction: Host["returnAction"] = "newline",
) => {
  const tasks = new TaskQueue();
  const scheduler = { time: 0, scheduleTask: tasks.addTask.bind(tasks) };
  const field = new SimulatedField(options);
  const callbacks: EditorCallback[] = [];
  const editor = new EditorClass(
    {
      field,
      scheduler,
      getTraits: () => ({ fieldKind: "text", returnAction }),
    },
    (callback) => callbacks.push(callback),
  );
  const runUntilIdle = () => {
    while (tasks.nextTime !== Infinity) {
      scheduler.time = tasks.nextTime;
      tasks.runNextTask();
    }
  };
  field.setText(notation);
  editor.connectKeyboard();
  runUntilIdle();
  callbacks.length = 0;
  return { editor, field, callbacks, runUntilIdle };
};
