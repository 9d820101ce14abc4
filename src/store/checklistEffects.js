export function startChecklistEffects() {}
