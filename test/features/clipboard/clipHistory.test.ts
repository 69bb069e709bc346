import { listClipTexts, seedClips } from "@test/fixtures/records";
import { intlGraphemes } from "@test/standIns/graphemes";
import { MemoryStore } from "@test/standIns/memoryStore";

import {
  clearClipHistory,
  loadClipHistory,
  restoreClip,
  setClipPinned,
} from "@/features/Clipboard/services/clipHistory";
import {
  describeClipCounts,
  formatClipPreview,
} from "@/features/Clipboard/services/clipMessages";
import { removeClip } from "@/records/clipEdits";
import { addClip } from "@/records/clips";

let store: MemoryStore;
beforeEach(() => {
  store = new MemoryStore();
});

test("the 100th pin is accepted and the 101st is refused", () => {
  seedClips(store, "pin", 99, true);
  seedClips(store, "recent", 2);
  expect(setClipPinned(store, "recent0", true)).toBe("saved");
  expect(setClipPinned(store, "recent1", true)).toBe("pinLimit");
});

test("unpinning a recent clip keeps its position", () => {
  seedClips(store, "pin", 1, true);
  seedClips(store, "recent", 1);
  setClipPinned(store, "pin0", false);
  expect(listClipTexts(store)).toEqual(["recent0", "pin0"]);
});

test.each([28, 29, 30])(
  "a clip unpinned behind %i others survives the next copy",
  (count) => {
    seedClips(store, "pin", 1, true);
    seedClips(store, "recent", count);
    setClipPinned(store, "pin0", false);
    addClip(store, intlGraphemes, "next", 0);
    expect(listClipTexts(store)).toContain("pin0");
  },
);

test("unpinning into a full history evicts nothing and announces the next eviction", () => {
  seedClips(store, "pin", 1, true);
  seedClips(store, "recent", 30);
  setClipPinned(store, "pin0", false);
  expect(describeClipCounts(loadClipHistory(store).clips)).toBe(
    "31 recent, 0 pinned. Your next copy removes the 2 oldest unpinned clips.",
  );
});

test("a restore returns a clip with its pin and position", () => {
  const clips = seedClips(store, "pin", 3, true);
  removeClip(store, "pin1");
  restoreClip(store, clips[1]);
  expect(loadClipHistory(store).clips).toEqual(clips.reverse());
});

test("a restore adds no duplicate of text that was copied again", () => {
  const [clip] = seedClips(store, "pin", 1, true);
  removeClip(store, clip.id);
  addClip(store, intlGraphemes, clip.text, 0);
  restoreClip(store, clip);
  expect(loadClipHistory(store).clips).toMatchObject([
    { text: "pin0", pinned: true },
  ]);
});

test("a restore at the pin limit says that the pin is gone", () => {
  const [clip] = seedClips(store, "deleted", 1, true);
  removeClip(store, clip.id);
  seedClips(store, "pin", 100, true);
  expect(restoreClip(store, clip)).toEqual({
    message: expect.stringContaining("Restored without its pin"),
  });
});

test("clearing also removes corrupt clips", () => {
  store.set("clip:truncated", '{"version":1,"text":"secr');
  clearClipHistory(store, loadClipHistory(store));
  expect(store.keys()).toEqual([]);
});

test("clearing is one write", () => {
  seedClips(store, "recent", 30);
  const removeSpy = jest.spyOn(store, "remove");
  clearClipHistory(store, loadClipHistory(store));
  expect(removeSpy).toHaveBeenCalledTimes(1);
});

test("clearing keeps a clip that was copied after the user was asked", () => {
  seedClips(store, "recent", 1);
  const history = loadClipHistory(store);
  addClip(store, intlGraphemes, "later", 0);
  clearClipHistory(store, history);
  expect(listClipTexts(store)).toEqual(["later"]);
});

test("clearing reports a clip that was unreadable when the user confirmed", () => {
  seedClips(store, "pin", 1, true);
  jest.spyOn(store, "get").mockImplementationOnce(() => {
    throw new Error("Simulated read failure");
  });
  expect(clearClipHistory(store, loadClipHistory(store))).toBe(false);
});

test.each([
  ["    ", "Space ×4"],
  ["\t\r\n\n", "Tab ×1, Line break ×2"],
  [" ls -l\n", "␣ls -l↵"],
  ["1\n2\n3\n4\n5\n6", "1\n2\n…\n5\n6"],
])("the preview of %j is %j", (text, expectedPreview) => {
  addClip(store, intlGraphemes, text, 0);
  const [clip] = loadClipHistory(store).clips;
  expect(formatClipPreview(clip)).toBe(expectedPreview);
});
