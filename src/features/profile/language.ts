import { getDeviceLanguage, i18n, type Language } from "@/locales/i18n";
import type { SqlExecutor } from "@/services/database";
import { DEVICE_OWNER_ID, readValue, writeValue } from "@/storage/keyValues";

export type LanguageSetting = Language | "system";

const STORAGE_KEY = "language";

export async function readLanguageSetting(database: SqlExecutor): Promise<LanguageSetting> {
  return (await readValue<LanguageSetting>(database, DEVICE_OWNER_ID, STORAGE_KEY)) ?? "system";
}

/** Must finish before the recorder restores a ride, because that words the ride's notification. */
export async function applyStoredLanguage(database: SqlExecutor): Promise<void> {
  const setting = await readLanguageSetting(database);
  if (setting !== "system") await i18n.changeLanguage(setting);
}

export async function saveLanguageSetting(
  database: SqlExecutor,
  setting: LanguageSetting,
): Promise<void> {
  await writeValue(database, DEVICE_OWNER_ID, STORAGE_KEY, setting);
  await i18n.changeLanguage(setting === "system" ? getDeviceLanguage() : setting);
}
