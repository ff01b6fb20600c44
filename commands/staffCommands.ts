// Accounts are not stored on the device, so each command needs a connection.
import { z } from "zod";
import type { Services } from "@/commands/createServices";
import { userResponseSchema } from "@/domain/schemas/api";
import {
  type NewStaffUser,
  type PasswordChange,
  type StaffUser,
  type StaffUserUpdate,
  staffListResponseSchema,
} from "@/domain/schemas/staffUser";

export async function listStaffUsers({ api }: Services, signal: AbortSignal): Promise<StaffUser[]> {
  const { users } = await api.sendRequest({ url: "/staff", signal }, staffListResponseSchema);
  return users;
}

export async function addStaffUser({ api }: Services, newUser: NewStaffUser): Promise<StaffUser> {
  const { user } = await api.sendRequest(
    { method: "POST", url: "/staff", data: newUser },
    userResponseSchema
  );
  return user;
}

/** An update of the signed-in user also applies to the session on this device. */
export async function editStaffUser(
  { api, sessionManager }: Services,
  userId: string,
  update: StaffUserUpdate
): Promise<StaffUser> {
  const isOwnAccount = userId === sessionManager.getSession().user.id;
  const { user } = await api.sendRequest(
    { method: "PATCH", url: `/staff/${userId}`, data: update },
    userResponseSchema
  );
  if (isOwnAccount) {
    await (user.active
      ? sessionManager.updateSession({ user })
      : sessionManager.endSession("refreshRejected"));
  }
  return user;
}

export async function changeOwnPassword(
  { api }: Services,
  { currentPassword, newPassword }: PasswordChange
): Promise<void> {
  // Requiring the empty body of status 204 keeps a captive portal's page from counting as a success.
  await api.sendRequest(
    { method: "POST", url: "/auth/password", data: { currentPassword, newPassword } },
    z.literal("")
  );
}
