// Runs the real picker library, with a fake in place of its Android module.
import { render, screen } from "@testing-library/react-native";
import { noop } from "es-toolkit";
import { NativeModules, Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

const fakeAndroidModule = { open: jest.fn(() => new Promise(noop)) };
Object.assign(NativeModules, {
  RNCDatePicker: fakeAndroidModule,
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
// The library looks up its native modules when it is loaded.
const { DatePicker } = require("@/adapters/DatePicker");

/** Returns the options that the native picker receives. */
function openPicker(props) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <DatePicker title="Date of birth" onSelect={noop} onDismiss={noop} {...props} />
    </SafeAreaInsetsContext>
  );
  return Platform.OS === "ios"
    ? screen.UNSAFE_getByType("RNDateTimePicker").props
    : fakeAndroidModule.open.mock.lastCall[0];
}

describe("DatePicker", () => {
  it("allows the dates from 1900 to maximumDate", () => {
    const nativeOptions = openPicker({ initialDate: "1954-03-14", maximumDate: "2027-06-03" });

    expect(nativeOptions).toMatchObject({
      timeZoneName: "UTC",
      minimumDate: Date.parse("1900-01-01T12:00:00Z"),
      maximumDate: Date.parse("2027-06-03T12:00:00Z"),
    });
  });
});
