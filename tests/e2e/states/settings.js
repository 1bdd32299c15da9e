async function openSettings(app) {
  await app.openSeeded({
    preferences: { diets: ['gluten-free'], allergies: 'shellfish, kiwi', sass: 'spicy', measurementSystem: 'metric' },
  })
  await app.tapControl('Settings')
}

const createRowState = rowName => async app => {
  await openSettings(app)
  await app.tapControl(rowName)
}

export const STATES = {
  settings: openSettings,
  'settings-diet': createRowState(/^Diet/),
  'settings-allergies': createRowState(/^Allergies/),
  'settings-skill': createRowState(/^Skill/),
  'settings-units': createRowState(/^Units/),
  'settings-erase': createRowState('Erase all data'),
  'settings-privacy': createRowState('What leaves this phone'),
  'settings-credits': createRowState('Credits'),
}
