import type { Services } from "@/commands/createServices";
import { switchUser } from "@/commands/sessionCommands";
import { userResponseSchema } from "@/domain/schemas/api";
import { useCommand } from "@/hooks/useCommand";

/** Signing in needs the API, so ending the session while it is unreachable would lock the user out. */
async function switchUserIfOnline(services: Services): Promise<void> {
  await services.api.sendRequest({ url: "/auth/user" }, userResponseSchema);
  await switchUser(services);
}

/** `signInAgain` opens the sign-in screen and keeps the local data. */
export function useSignInAgain(): { signInAgain: () => void; isRunning: boolean } {
  const { run, isRunning } = useCommand(switchUserIfOnline, { errorTitle: "Can’t sign in right now" });
  return { signInAgain: run, isRunning };
}
