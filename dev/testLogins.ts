import type { NewStaffUser, Role } from "@/domain/schemas/staffUser";

const PASSWORD = "gangway-2027";

export const TEST_LOGINS: Record<Role, NewStaffUser> = {
  agent: { role: "agent", displayName: "Jonas Lind", email: "agent@pierside.test", password: PASSWORD },
  supervisor: {
    role: "supervisor",
    displayName: "Noor Sandvik",
    email: "supervisor@pierside.test",
    password: PASSWORD,
  },
  admin: { role: "admin", displayName: "Marta Keller", email: "admin@pierside.test", password: PASSWORD },
};
