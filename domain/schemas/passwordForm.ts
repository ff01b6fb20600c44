import { z } from "zod";
import { passwordChangeSchema } from "@/domain/schemas/staffUser";

export const passwordFormSchema = passwordChangeSchema
  .extend({ repeatedPassword: z.string() })
  .refine(({ newPassword, repeatedPassword }) => newPassword === repeatedPassword, {
    path: ["repeatedPassword"],
    error: "This differs from the new password",
  });
