import { newStaffUserSchema } from "@/domain/schemas/staffUser";

const NEW_USER = { email: "eva@example.com", displayName: "Eva Berg", role: "agent", password: "1234567890" };

describe("newStaffUserSchema", () => {
  it("normalizes the email", () => {
    expect(newStaffUserSchema.parse({ ...NEW_USER, email: " Eva@Example.com " }).email).toBe(
      "eva@example.com"
    );
  });

  it("preserves the whitespace of a password", () => {
    expect(newStaffUserSchema.parse({ ...NEW_USER, password: " two  words " }).password).toBe(" two  words ");
  });

  it.each([
    ["email", "eva"],
    ["displayName", " "],
    ["role", "captain"],
    ["password", "123456789"],
  ])("rejects the %s %j", (field, input) => {
    const { error } = newStaffUserSchema.safeParse({ ...NEW_USER, [field]: input });

    expect(error?.issues).toMatchObject([{ path: [field] }]);
  });
});
