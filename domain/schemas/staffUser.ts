import { z } from "zod";
import { createSingleLineSchema } from "@/domain/schemas/primitives";

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;

export const roleSchema = z.enum(["agent", "supervisor", "admin"]);
export type Role = z.infer<typeof roleSchema>;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, `Use at most ${MAX_EMAIL_LENGTH} characters`)
  .pipe(z.email("Enter an e-mail address like name@company.com"));

export const enteredPasswordSchema = z
  .string()
  .min(1, "Enter the password")
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

const newPasswordSchema = enteredPasswordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`
);

export const newStaffUserSchema = z.object({
  email: emailSchema,
  displayName: createSingleLineSchema(100).min(1, "Enter a name"),
  role: roleSchema,
  password: newPasswordSchema,
});
export type NewStaffUser = z.infer<typeof newStaffUserSchema>;

export const staffUserUpdateSchema = z
  .strictObject({ ...newStaffUserSchema.shape, active: z.boolean() })
  .partial();
export type StaffUserUpdate = z.infer<typeof staffUserUpdateSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: enteredPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const staffUserSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  active: z.boolean(),
});
export type StaffUser = z.infer<typeof staffUserSchema>;

export const staffListResponseSchema = z.object({ users: z.array(staffUserSchema) });
