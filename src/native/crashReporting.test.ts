import * as Sentry from "@sentry/react-native";

import { scrubEvent, startCrashReporting } from "./crashReporting";

jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = "https://key@sentry.test/1";
const PERSONAL_VALUES = ["jiho@example.com", "01012345678", "eyJhbGci", "37.5665", "Jiho’s iPhone"];
const PERSONAL_TEXT = PERSONAL_VALUES.join(" ");
const EVENT: Sentry.ErrorEvent = {
  type: undefined,
  message: PERSONAL_TEXT,
  user: { email: PERSONAL_TEXT },
  request: { url: PERSONAL_TEXT, headers: { Authorization: PERSONAL_TEXT } },
  breadcrumbs: [{ message: PERSONAL_TEXT }],
  extra: { fix: PERSONAL_TEXT },
  tags: { rider: PERSONAL_TEXT },
  contexts: { device: { name: PERSONAL_TEXT, model: "iPhone17,1" } },
  exception: {
    values: [
      {
        type: "SyntaxError",
        value: PERSONAL_TEXT,
        mechanism: { type: "onerror", data: { url: PERSONAL_TEXT } },
        stacktrace: { frames: [{ function: "readValue", lineno: 7, vars: { a: PERSONAL_TEXT } }] },
      },
    ],
  },
};

beforeEach(() => jest.clearAllMocks());

it("does not start Sentry without a DSN", () => {
  startCrashReporting(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it("scrubs events and collects no breadcrumbs", () => {
  startCrashReporting(DSN);

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ dsn: DSN, beforeSend: scrubEvent, maxBreadcrumbs: 0 }),
  );
});

it.each(PERSONAL_VALUES)("removes %s from every part of an event", (value) => {
  expect(JSON.stringify(scrubEvent(EVENT))).not.toContain(value);
});

it("keeps the exception type and its stack", () => {
  expect(scrubEvent(EVENT).exception?.values).toMatchObject([
    { type: "SyntaxError", stacktrace: { frames: [{ function: "readValue", lineno: 7 }] } },
  ]);
});
