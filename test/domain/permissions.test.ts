import { assertChangePermitted, hasPermission } from "@/domain/permissions";
import { ChangeRejectedError } from "@/domain/schemas/rejection";
import {
  buildCheckInChange,
  buildCreateChange,
  buildDeleteChange,
  buildDocumentCheckChange,
  buildEditChange,
  buildOverrideChange,
  buildSignatureChange,
  buildUndoChange,
  buildVoyageChange,
  buildVoyageDeleteChange,
} from "@/test/domain/changeBuilders";
import { buildPassengerFields, buildStaffUser } from "@/test/support/builders";

const ROLES = ["agent", "supervisor", "admin"];
const FORBIDDEN_ERROR = expect.objectContaining({ code: "forbidden" });

function isChangePermitted(change, user) {
  try {
    assertChangePermitted(change, { sender: user, author: user });
    return true;
  } catch (error) {
    if (error instanceof ChangeRejectedError) {
      return false;
    }
    throw error;
  }
}

describe("hasPermission", () => {
  it.each([
    ["boardPassengers", ROLES],
    ["overrideStatus", ["supervisor"]],
    ["discardCheckIn", ["supervisor", "admin"]],
    ["deletePassengers", ["admin"]],
    ["importPassengers", ["admin"]],
    ["manageVoyages", ["admin"]],
    ["manageStaff", ["admin"]],
  ])("grants %s to exactly %j", (permission, expectedRoles) => {
    expect(ROLES.filter((role) => hasPermission(buildStaffUser({ role }), permission))).toEqual(
      expectedRoles
    );
  });

  it("denies a deactivated user", () => {
    expect(hasPermission(buildStaffUser({ role: "admin", active: false }), "boardPassengers")).toBe(false);
  });
});

describe("assertChangePermitted", () => {
  it.each([
    ["a create", ROLES, buildCreateChange(buildPassengerFields())],
    ["an edit", ROLES, buildEditChange({ cabin: "9001" })],
    ["a document check", ROLES, buildDocumentCheckChange()],
    ["a signature", ROLES, buildSignatureChange()],
    ["a check-in", ROLES, buildCheckInChange()],
    ["an undo", ROLES, buildUndoChange()],
    ["an override", ["supervisor"], buildOverrideChange("green")],
    ["an override removal", ["supervisor"], buildOverrideChange("none")],
    ["a passenger deletion", ["admin"], buildDeleteChange()],
    ["a voyage edit", ["admin"], buildVoyageChange({ name: "Baltic" })],
    ["a voyage deletion", ["admin"], buildVoyageDeleteChange()],
  ])("permits %s for exactly %j", (_, expectedRoles, change) => {
    expect(ROLES.filter((role) => isChangePermitted(change, buildStaffUser({ role })))).toEqual(
      expectedRoles
    );
  });

  it.each([
    ["the sender is an agent", { role: "agent" }, { role: "supervisor" }],
    ["the author is an agent", { role: "supervisor" }, { role: "agent" }],
    ["the author is deactivated", { role: "supervisor" }, { role: "supervisor", active: false }],
  ])("rejects an override when %s", (_, sender, author) => {
    const users = { sender: buildStaffUser(sender), author: buildStaffUser(author) };

    expect(() => assertChangePermitted(buildOverrideChange("green"), users)).toThrow(FORBIDDEN_ERROR);
  });

  it("rejects an agent's deletion that an administrator sends", () => {
    const users = { sender: buildStaffUser({ role: "admin" }), author: buildStaffUser({ role: "agent" }) };

    expect(() => assertChangePermitted(buildDeleteChange(), users)).toThrow(FORBIDDEN_ERROR);
  });

  it("permits a deactivated author's check-in that an active user sends", () => {
    const users = { sender: buildStaffUser(), author: buildStaffUser({ active: false }) };

    expect(() => assertChangePermitted(buildCheckInChange(), users)).not.toThrow();
  });
});
