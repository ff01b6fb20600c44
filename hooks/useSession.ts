import { useStore } from "zustand";
import { hasPermission, type Permission } from "@/domain/permissions";
import { useServices } from "@/hooks/useServices";
import type { Session } from "@/store/sessionStore";

/** For the screens under `app/(staff)`, which render only while a user is signed in. */
export function useSession(): Session {
  const session = useStore(useServices().sessionStore, (state) => state.session);
  if (!session) {
    throw new Error("useSession was called while no user is signed in");
  }
  return session;
}

export function useIsSignedIn(): boolean {
  return useStore(useServices().sessionStore, ({ session }) => session !== null);
}

export function usePermission(permission: Permission): boolean {
  return useStore(
    useServices().sessionStore,
    ({ session }) => session !== null && hasPermission(session.user, permission)
  );
}
