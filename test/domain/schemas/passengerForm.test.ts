import { buildFormValues } from "@/components/passengerForm/buildFormValues";
import { createPassengerFormSchema, type PassengerFormValues } from "@/domain/schemas/passengerForm";
import { buildPassengerFields } from "@/test/support/builders";

const TODAY = "2027-06-03";

function parseForm(editedValues: Partial<PassengerFormValues>, initialNotes: string | null = null) {
  const initialValues = buildFormValues(buildPassengerFields({ notes: initialNotes }));
  return createPassengerFormSchema(TODAY, initialNotes).safeParse({ ...initialValues, ...editedValues });
}

describe("createPassengerFormSchema", () => {
  it("returns the initial fields for an untouched form", () => {
    expect(parseForm({}).data).toEqual(buildPassengerFields());
  });

  it.each(["bookingCode", "givenNames", "sex", "birthDate", "docNumber"])(
    "parses a blank %s as null",
    (field) => {
      expect(parseForm({ [field]: " " }).data).toHaveProperty(field, null);
    }
  );

  it("accepts a birthDate of today", () => {
    expect(parseForm({ birthDate: "3 Jun 2027" }).data?.birthDate).toBe(TODAY);
  });

  it.each([
    ["birthDate", "4 Jun 2027", "The date of birth cannot be in the future"],
    ["docExpiry", "01/06/2027", "1 June or 6 January? Type the month as a word"],
    ["docNumber", "AA30182750", "Use 1 to 9 letters or digits"],
    ["accompanyingAdult", "none", "Enter the adult’s name, or leave this empty"],
  ])("rejects the %s %s", (field, text, message) => {
    expect(parseForm({ [field]: text }).error?.issues).toMatchObject([{ path: [field], message }]);
  });

  it("reports a missing name together with other errors", () => {
    const { error } = parseForm({ givenNames: "", surname: "", docExpiry: "soon" });

    expect(error?.issues.map(({ path }) => path)).toEqual([["docExpiry"], ["surname"]]);
  });

  it("stores the accompanying adult in the notes", () => {
    const { data } = parseForm({ accompanyingAdult: "Eva Berg" }, "Nut allergy");

    expect(data?.notes).toBe("Accompanying adult: Eva Berg\nNut allergy");
  });

  it("keeps untouched notes verbatim", () => {
    const notes = "Nut allergy\n\naccompanied by Eva  Berg";

    expect(parseForm({}, notes).data?.notes).toBe(notes);
  });

  it("counts the accompanying adult towards the length of the notes", () => {
    const { error } = parseForm({ accompanyingAdult: "Eva Berg", notes: "x".repeat(2000) });

    expect(error?.issues).toMatchObject([{ path: ["notes"], message: "Use at most 2000 characters" }]);
  });
});
