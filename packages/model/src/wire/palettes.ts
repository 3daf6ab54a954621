import { z } from 'zod';
import { fractionSchema, hexColorSchema, nameSchema } from '../fields.ts';

/** `POST /palette-colors`. A PATCH takes any of these fields, and `position`. */
export const paletteColorInputSchema = z.object({ hex: hexColorSchema, alpha: fractionSchema.default(1) });

/** `POST /films/{id}/colors`. A PATCH takes any of these fields, and `position`. */
export const filmColorInputSchema = paletteColorInputSchema.extend({ name: nameSchema });
