import { STAPLES } from './staples.js'

export const CATALOG_SECTIONS = [STAPLES]
