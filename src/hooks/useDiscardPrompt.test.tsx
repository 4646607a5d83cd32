import { NavigationContainer, useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render, screen } from "@testing-library/react-native";

import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { UiProvider } from "@/components/UiProvider";
import { findAndPressButton } from "@/testing/interactions";

import { useDiscardPrompt } from "./useDiscardPrompt";

const Stack = createNativeStackNavigator();

function FormScreen({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const { allowLeave } = useDiscardPrompt(isDirty);
  return (
    <Screen title="Edit ride">
      <Button
        label="Save"
        onPress={() => {
          allowLeave();
          navigation.goBack();
        }}
      />
    </Screen>
  );
}

function renderForm(isDirty: boolean) {
  render(
    <NavigationContainer initialState={{ routes: [{ name: "List" }, { name: "Form" }] }}>
      <UiProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List">{() => null}</Stack.Screen>
          <Stack.Screen name="Form">{() => <FormScreen isDirty={isDirty} />}</Stack.Screen>
        </Stack.Navigator>
      </UiProvider>
    </NavigationContainer>,
  );
}

it("leaves an unchanged form without asking", async () => {
  renderForm(false);

  await findAndPressButton("Back");

  expect(screen.queryByText("Edit ride")).toBeNull();
});

it("stays on a changed form when the rider keeps editing", async () => {
  renderForm(true);

  await findAndPressButton("Back");
  await findAndPressButton("Keep editing");

  expect(screen.getByText("Edit ride")).toBeOnTheScreen();
});

it("leaves a changed form when the rider discards it", async () => {
  renderForm(true);

  await findAndPressButton("Back");
  await findAndPressButton("Discard");

  expect(screen.queryByText("Edit ride")).toBeNull();
});

it("leaves without asking after allowLeave", async () => {
  renderForm(true);

  await findAndPressButton("Save");

  expect(screen.queryByText("Edit ride")).toBeNull();
});
