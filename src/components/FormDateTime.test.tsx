import { screen, waitFor } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import { pressButton } from "@/testing/interactions";
import { renderScreen } from "@/testing/render";

import { FormDateTime } from "./FormDateTime";

function DateForm({ minimumDate }: { minimumDate?: Date }) {
  const { control } = useForm({ defaultValues: { date: "2027-01-10" } });
  return (
    <FormDateTime
      control={control}
      name="date"
      mode="date"
      label="Date"
      minimumDate={minimumDate}
    />
  );
}

it("shows the picked day in local time", async () => {
  const { services } = await renderScreen(<DateForm />);
  services.dateTimePicker.open.mockResolvedValue(new Date(2027, 0, 16, 0, 5));

  pressButton("Date");

  expect(await screen.findByText("16 Jan 2027 (Sat)")).toBeTruthy();
});

it("keeps the value when the dialog is dismissed", async () => {
  const { services } = await renderScreen(<DateForm />);

  pressButton("Date");

  await waitFor(() => expect(services.dateTimePicker.open).toHaveBeenCalled());
  expect(screen.getByText("10 Jan 2027 (Sun)")).toBeTruthy();
});

it("opens on minimumDate when the value precedes it", async () => {
  const minimumDate = new Date(2027, 5, 1);
  const { services } = await renderScreen(<DateForm minimumDate={minimumDate} />);

  pressButton("Date");

  await waitFor(() =>
    expect(services.dateTimePicker.open.mock.calls[0]?.[0].value).toEqual(minimumDate),
  );
});
