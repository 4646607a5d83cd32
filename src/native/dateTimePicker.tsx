import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { DateTimePicker, DateTimeViewProps } from "@/services/dateTimePicker";
import { colors } from "@/theme/tokens";

export const androidDateTimePicker: DateTimePicker = {
  kind: "dialog",
  open: (options) =>
    new Promise((resolve, reject) =>
      DateTimePickerAndroid.open({
        ...options,
        is24Hour: true,
        onValueChange: (_, value) => resolve(value),
        onDismiss: () => resolve(null),
        onError: reject,
      }),
    ),
};

function IosPickerView({ onChange, ...options }: DateTimeViewProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <NativePicker
      {...options}
      display={options.mode === "date" ? "inline" : "spinner"}
      locale={i18n.language === "ko" ? "ko-KR" : "en-GB"}
      themeVariant="dark"
      accentColor={colors.accent}
      onValueChange={(_, value) => onChange(value)}
      style={styles.picker}
    />
  );
}

export const iosDateTimePicker: DateTimePicker = { kind: "view", View: IosPickerView };

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
