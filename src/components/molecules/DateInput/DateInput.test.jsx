import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { createTheme } from "../../../theme";
import { DateInput } from ".";

test("the platform's picker gives the day that was picked, whatever the phone's zone", async () => {
  const onChange = jest.fn();
  render(
    <ThemeProvider theme={createTheme("light", { regular: {}, bold: {} })}>
      <DateInput testID="date" label="Date" value="2026-12-30" onChange={onChange} />
    </ThemeProvider>,
  );
  const picked = { timestamp: new Date(2026, 11, 31, 23, 30).getTime(), utcOffset: 0 };
  if (Platform.OS === "android") {
    NativeModules.RNCDatePicker.open.mockResolvedValue({ action: "dateSetAction", ...picked });
    await act(async () => fireEvent.press(screen.getByTestId("date")));
  } else {
    fireEvent(screen.getByTestId("date"), "change", { nativeEvent: picked });
  }
  expect(onChange).toHaveBeenCalledWith("2026-12-31");
});
