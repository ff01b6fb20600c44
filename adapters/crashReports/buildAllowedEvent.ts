import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";
import { pick } from "es-toolkit";

const ALLOWED_EVENT_KEYS = [
  "event_id",
  "timestamp",
  "level",
  "platform",
  "release",
  "environment",
  "debug_meta",
] as const;
const ALLOWED_TAGS = ["source", "os", "statusCode"];
const BUNDLE_FILE_NAMES = ["app:///index.android.bundle", "app:///main.jsbundle"];
const ERROR_TYPE_PATTERN = /^[A-Za-z]{0,40}Error$/;

/** The stack parser can mistake a line of the message for a frame, so only positions in the bundle are kept. */
function buildAllowedFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter(({ filename = "" }) => BUNDLE_FILE_NAMES.includes(filename))
    .map((frame) => pick(frame, ["filename", "lineno", "colno", "in_app"]));
}

/** Omits the message, because a library or the engine can quote its input there. */
function buildAllowedException({ type = "", mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : "Error",
    mechanism: mechanism && pick(mechanism, ["type", "handled"]),
    stacktrace: { frames: buildAllowedFrames(stacktrace?.frames ?? []) },
  };
}

/** Returns a new event with only the members that cannot contain passenger data or a token. */
export function buildAllowedEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...pick(event, ALLOWED_EVENT_KEYS),
    type: undefined,
    tags: pick(event.tags ?? {}, ALLOWED_TAGS),
    exception: { values: event.exception?.values?.map(buildAllowedException) },
  };
}
