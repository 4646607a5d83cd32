import { act, fireEvent, screen } from "@testing-library/react-native";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { onlineManager } from "@tanstack/react-query";
import { AccessibilityInfo } from "react-native";

import { i18n } from "@/locales/i18n";
import { renderScreen } from "@/testing/render";

import { FormInput } from "./FormInput";
import { FormNumberInput } from "./FormNumberInput";
import { FormSelect } from "./FormSelect";
import { LabeledInput } from "./LabeledInput";
import { Notice } from "./Notice";

function ListingForm({ titleError }: { titleError?: string }) {
  const { control, setError } = useForm({ defaultValues: { title: "", price: "", region: "" } });
  useEffect(() => {
    if (titleError) setError("title", { message: titleError });
  }, [titleError, setError]);
  return (
    <>
      <FormInput control={control} name="title" label="Title" characterLimit={3} />
      <FormNumberInput control={control} name="price" label="Price" kind="price" />
      <FormSelect
        control={control}
        name="region"
        label="Region"
        options={[{ value: "jeju", label: "Jeju" }]}
      />
    </>
  );
}

it.each([
  ["too_long", "fieldErrors.too_long"],
  ["common.noRoute", "common.noRoute"],
  ["Invalid input: expected string", "fieldErrors.invalid"],
] as const)("translates the error message %j as %s", async (message, key) => {
  await renderScreen(<ListingForm titleError={message} />);

  expect(await screen.findByText(i18n.t(key))).toBeOnTheScreen();
});

it("counts text past the limit without truncating it", async () => {
  await renderScreen(<ListingForm />);

  fireEvent.changeText(screen.getByLabelText("Title"), "한강 야경");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("한강 야경");
  expect(screen.getByText("5 / 3")).toBeOnTheScreen();
});

it("echoes a price in words and leaves the typed text as it is", async () => {
  await renderScreen(<ListingForm />);
  await act(() => i18n.changeLanguage("ko"));

  fireEvent.changeText(screen.getByLabelText("Price"), "8500000");

  expect(screen.getByText("850만원")).toBeOnTheScreen();
  expect(screen.getByLabelText("Price")).toHaveDisplayValue("8500000");
});

it("closes a select's sheet on the chosen option", async () => {
  await renderScreen(<ListingForm />);

  fireEvent.press(screen.getByRole("button", { name: "Region" }));
  fireEvent.press(screen.getByRole("radio", { name: "Jeju" }));

  expect(screen.queryByRole("radio")).toBeNull();
  expect(screen.getByRole("button", { name: "Region" })).toHaveAccessibilityValue({ text: "Jeju" });
});

it("reveals a password on request", async () => {
  await renderScreen(<LabeledInput label="Password" secureTextEntry />);
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);

  fireEvent.press(screen.getByRole("button", { name: "Show password" }));

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

it("counts decomposed Hangul by syllable, as the limit does", async () => {
  await renderScreen(<ListingForm />);

  fireEvent.changeText(screen.getByLabelText("Title"), "북한강".normalize("NFD"));

  expect(screen.getByText("3 / 3")).toBeOnTheScreen();
});

describe("screen reader announcements", () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

  beforeEach(() => announce.mockClear());

  it("names the field of an error", async () => {
    await renderScreen(<LabeledInput label="Title" error="Too long." />);

    expect(announce.mock.calls).toEqual([["Title: Too long."]]);
  });

  it("includes a danger notice and no other", async () => {
    await renderScreen(
      <>
        <Notice message="Members only." />
        <Notice tone="danger" message="Not saved." />
      </>,
    );

    expect(announce.mock.calls).toEqual([["Not saved."]]);
  });

  it("includes the loss of the connection", async () => {
    await renderScreen(<ListingForm />);

    act(() => onlineManager.setOnline(false));

    expect(announce.mock.calls).toEqual([[i18n.t("common.offlineBanner")]]);
  });
});
