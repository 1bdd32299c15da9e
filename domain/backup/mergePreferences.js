const splitAllergies = text =>
  text
    .split(/[,;\n]/)
    .map(allergy => allergy.trim())
    .filter(Boolean)

function joinAllergies(localText, backupText) {
  const localAllergies = new Set(splitAllergies(localText.toLowerCase()))
  if (localAllergies.size === 0) return backupText
  const addedAllergies = splitAllergies(backupText).filter(allergy => !localAllergies.has(allergy.toLowerCase()))
  return [localText, ...addedAllergies].join(', ')
}

/** Returns the Preferences record to write, or `null` if the backup changes nothing. */
export function mergePreferences(local, backup) {
  const newer = Date.parse(local.updatedAt) > Date.parse(backup.updatedAt) ? local : backup
  const merged = {
    ...newer,
    diets: [...new Set([...local.diets, ...backup.diets])],
    allergies: joinAllergies(local.allergies, backup.allergies),
    onboarded: local.onboarded || backup.onboarded,
    updatedAt: newer.updatedAt,
  }
  const isChanged = Object.keys(merged).some(key => JSON.stringify(merged[key]) !== JSON.stringify(local[key]))
  return isChanged ? merged : null
}
