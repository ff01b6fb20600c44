import { act, renderHook, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { useIsMotionReduced } from "@/hooks/useIsMotionReduced";

describe("useIsMotionReduced", () => {
  it("reads the initial system setting", async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

    const { result } = renderHook(useIsMotionReduced);

    await waitFor(() => expect(result.current).toBe(true));
  });

  it("follows a change of the system setting", async () => {
    const { result } = renderHook(useIsMotionReduced);
    await act(() => Promise.resolve());
    const [, listener] = AccessibilityInfo.addEventListener.mock.lastCall;

    act(() => listener(true));

    expect(result.current).toBe(true);
  });
});
