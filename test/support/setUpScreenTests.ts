// The Jest set-up that each library documents.
import "react-native-gesture-handler/jestSetup";
import { notifyManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));

notifyManager.setNotifyFunction((notify) => act(notify));
// The timers are fake, so a longer timeout costs no time.
configure({ asyncUtilTimeout: 5000 });
