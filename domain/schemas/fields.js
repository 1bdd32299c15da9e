import { z } from 'zod'
import { CATEGORIES, DIETS, MOODS } from '../enums.js'
import { MAX_INTENSITY, MAX_RATING, MAX_SERVINGS, MAX_TITLE_LENGTH } from '../limits.js'

export const idSchema = z.string().min(1)
export const timestampSchema = z.iso.datetime()
export const moodSchema = z.enum(MOODS)
export const dietSchema = z.enum(DIETS)
export const categorySchema = z.enum(CATEGORIES)
export const intensitySchema = z.int().min(1).max(MAX_INTENSITY)
export const titleSchema = z.string().min(1).max(MAX_TITLE_LENGTH)
export const servingsSchema = z.int().min(1).max(MAX_SERVINGS)

/** `null` means "to taste". */
export const quantitySchema = z.number().positive().nullable()

/** 0 means not rated. */
export const ratingSchema = z.int().min(0).max(MAX_RATING)

/** Relative to the document directory, because the iOS container path changes between app updates. */
export const photoPathSchema = z
  .string()
  .regex(/^photos\/[\w-]+\.jpg$/)
  .nullable()
