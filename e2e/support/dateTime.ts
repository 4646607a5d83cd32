import type { Phone } from "./Phone";

/** Sets a FormDateTime field to "2027-01-16" or "09:30". */
export async function pickDateTime(phone: Phone, label: string, value: string): Promise<void> {
  await phone.pressButton(label);
  const picker = phone.page.getByTestId("date-time-picker");
  await picker.fill(value);
  await phone.pressButton(/^(Done|완료)$/);
  await picker.waitFor({ state: "detached" });
}
