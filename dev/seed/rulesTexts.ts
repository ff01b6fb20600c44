const FIRST_VERSION_RULES = [
  "1. Safety drill. I will attend the muster drill before departure and follow the instructions of the captain and crew at all times.",
  "2. Travel documents. My passport and visas are valid for every port of this voyage. I will carry my cruise card whenever I go ashore.",
  "3. Health. I have had no fever, vomiting or diarrhoea in the last 48 hours. I will tell the medical centre at once if I become unwell on board.",
  "4. Prohibited items. I am not carrying weapons, illegal drugs, candles, irons or other heating appliances. My baggage may be screened in any port.",
  "5. Smoking. I will smoke or vape only in the marked areas on the open decks, never in a cabin or on a balcony.",
  "6. Children. Guests under 18 travel with a named adult, who is responsible for them on board and ashore.",
  "7. Going ashore. I will be back on board 30 minutes before departure. If I miss the ship, I will travel to the next port at my own cost.",
];

const BATTERY_RULE =
  "8. Batteries. I will not leave devices or power banks charging unattended. E-bikes, e-scooters and drones must be handed in at the gangway.";

export const PREVIOUS_RULES_TEXT = FIRST_VERSION_RULES.join("\n\n");
export const CURRENT_RULES_TEXT = [...FIRST_VERSION_RULES, BATTERY_RULE].join("\n\n");
