import * as v from 'valibot';

const noticeSchema = v.object({
  type: v.picklist(['parallelCall', 'separateCall', 'recoveredCall', 'lateEvents', 'invalidEntry']),
  callId: v.nullable(v.string()),
  phoneCallId: v.nullable(v.string()),
  entryIds: v.array(v.string()),
});

/** The value of the `sync` key. It outlives deleted calls, so it holds ids and never user text. */
export const syncStateSchema = v.object({
  lastAppliedSequenceNumbers: v.record(v.string(), v.pipe(v.number(), v.safeInteger())),
  notices: v.array(noticeSchema),
});
