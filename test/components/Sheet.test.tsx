import { fireEvent, render, screen } from "@testing-library/react-native";
import { noop } from "es-toolkit";
import { ScrollView, TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Sheet } from "@/components/Sheet";

beforeEach(() => {
  jest.clearAllMocks();
});

describe("Sheet", () => {
  it.each([
    [1, true],
    [0, false],
  ])(
    "scrolls to its end %i times after a resize with isKeyboardVisible %s",
    (expectedCount, isKeyboardVisible) => {
      KeyboardController.isVisible.mockReturnValue(isKeyboardVisible);
      render(
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          <Sheet onClose={noop}>
            <TextInput />
          </Sheet>
        </SafeAreaInsetsContext>
      );
      const scrollView = screen.UNSAFE_getByType(ScrollView);

      fireEvent(scrollView, "layout");

      expect(scrollView.instance.scrollToEnd).toHaveBeenCalledTimes(expectedCount);
    }
  );
});
