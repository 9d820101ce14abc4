/**
 * Starter lists, by key of `checklists.templates`. `items` is `{ category: { itemKey: qty } }`,
 * where `itemKey` is a key of `checklists.templateItems`.
 */
export const CHECKLIST_TEMPLATES = {
  blank: { items: {} },
  weekend: {
    scene: 'lake',
    items: {
      shelter: { tent: 1, groundsheet: 1, tarp: 1, pegs: 12, mallet: 1, chairs: 2, table: 1 },
      sleeping: { sleepingBag: 2, sleepingMat: 2, pillow: 2 },
      kitchen: { stove: 1, gasCanister: 3, cookset: 1, cutlery: 2, cooler: 1 },
      lighting: { lantern: 2, extensionLead: 1, powerBank: 1 },
      safety: { firstAidKit: 1, toiletries: 1, rubbishBags: 3 },
    },
  },
  backpacking: {
    scene: 'mountain',
    items: {
      shelter: { backpack: 1, tent: 1, pegs: 8 },
      sleeping: { sleepingBag: 1, sleepingMat: 1 },
      food: { water: 3, flamelessMeals: 2, snacks: 1 },
      clothing: { rainJacket: 1, downJacket: 1, socks: 2 },
      lighting: { headTorch: 1, powerBank: 1 },
      safety: { firstAidKit: 1, rubbishBags: 2 },
    },
  },
  winter: {
    scene: 'forest',
    items: {
      shelter: { tent: 1, groundsheet: 1, steelPegs: 16, mallet: 1, snowShovel: 1 },
      sleeping: { winterSleepingBag: 2, sleepingMat: 2, electricBlanket: 1, handWarmers: 10 },
      kitchen: { stove: 1, winterGas: 3, cookset: 1, flask: 1 },
      clothing: { downJacket: 2, hatAndGloves: 2, socks: 4 },
      lighting: { lantern: 2, extensionLead: 1 },
      safety: { carbonMonoxideAlarm: 2, fireExtinguisher: 1, firstAidKit: 1 },
    },
  },
  beach: {
    scene: 'beach',
    items: {
      shelter: { tent: 1, tarp: 1, sandPegs: 12, mallet: 1, chairs: 2 },
      sleeping: { sleepingMat: 2, blanket: 2 },
      kitchen: { stove: 1, windscreen: 1, gasCanister: 2, cooler: 1 },
      clothing: { swimwear: 2, towels: 4 },
      lighting: { lantern: 1, fan: 1 },
      safety: { sunscreen: 1, insectRepellent: 1, firstAidKit: 1, rubbishBags: 3 },
    },
  },
};
