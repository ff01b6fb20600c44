import { type UseQueryResult, useQuery, useQueryClient } from "@tanstack/react-query";
import { unionBy } from "es-toolkit";
import { listStaffUsers } from "@/commands/staffCommands";
import type { StaffUser } from "@/domain/schemas/staffUser";
import { useServices } from "@/hooks/useServices";

const QUERY_KEY = ["staffUsers"];
/** Polling shows another administrator's changes, and recovers when the connection returns. */
const REFETCH_INTERVAL_MS = 10_000;

export function useStaffUsers(): UseQueryResult<StaffUser[]> {
  const services = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) => listStaffUsers(services, signal),
    refetchInterval: REFETCH_INTERVAL_MS,
    staleTime: REFETCH_INTERVAL_MS,
  });
}

/** Returns a function that puts a saved user into the result of `useStaffUsers`. */
export function useStaffCacheUpdate(): (user: StaffUser) => void {
  const queryClient = useQueryClient();
  return (user) => {
    queryClient.setQueryData<StaffUser[]>(
      QUERY_KEY,
      (users) => users && unionBy([user], users, ({ id }) => id)
    );
    // Replaces a request in progress, whose response can predate the save.
    queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  };
}
