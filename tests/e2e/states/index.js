import { readdirSync } from 'node:fs'

const fileNames = readdirSync(new URL('.', import.meta.url)).filter(fileName => fileName !== 'index.js')
const modules = await Promise.all(fileNames.map(fileName => import(`./${fileName}`)))

/**
 * Every screen in every state, for the screenshots and the accessibility checks. Each other file in this directory
 * exports `STATES`, which maps a state's name to a function that takes an `AppDriver` there.
 */
export const SCREEN_STATES = modules.flatMap(({ STATES }) => Object.entries(STATES))
