import { Router } from "express";
import { newStaffUserSchema, staffUserUpdateSchema } from "@/domain/schemas/staffUser";
import { createStaffUser } from "@/server/auth/createStaffUser";
import { requireUser } from "@/server/auth/requireUser";
import { updateStaffUser } from "@/server/auth/updateStaffUser";
import { createJsonParser, parseRequestInput } from "@/server/http/requestParsing";
import type { ServerStorage } from "@/server/storage/types";

export function createStaffRouter(storage: ServerStorage): Router {
  const router = Router();

  router.use("/staff", requireUser(storage, "manageStaff"), createJsonParser());

  router.get("/staff", async (_request, response) => {
    response.json({ users: await storage.listUsers() });
  });

  router.post("/staff", async (request, response) => {
    const newUser = parseRequestInput(newStaffUserSchema, request.body);
    response.status(201).json({ user: await createStaffUser(storage, newUser) });
  });

  router.patch("/staff/:userId", async (request, response) => {
    const update = parseRequestInput(staffUserUpdateSchema, request.body);
    response.json({ user: await updateStaffUser(storage, request.params.userId, update) });
  });

  return router;
}
