import { buildSortKey } from "@/domain/search/buildSortKey";

describe("buildSortKey", () => {
  it.each([
    [
      ["Åkesson", "Maja"],
      ["Andersson", "Erik"],
    ],
    [
      ["Berg", "Émile"],
      ["Berg", "Frida"],
    ],
    [
      ["Berg", "Zoe"],
      ["Berger", "Anna"],
    ],
    [
      ["de Vries", "Jan"],
      ["Eriksson", "Jan"],
    ],
    [
      ["Łukasik", "Ewa"],
      ["Madsen", "Ewa"],
    ],
    [
      ["Olsen", "Kari"],
      ["O'Rourke", "Kari"],
    ],
    [
      ["Иванов", "Олег"],
      ["Jensen", "Ole"],
    ],
    [
      ["Jensen", "Ole"],
      [null, "Krishnavel"],
    ],
  ])("sorts %j before %j", (...names) => {
    const [earlierKey, laterKey] = names.map(([surname, givenNames]) =>
      buildSortKey({ surname, givenNames })
    );

    expect(earlierKey < laterKey).toBe(true);
  });
});
