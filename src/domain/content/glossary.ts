import { z } from 'zod';

const senseSchema = z.strictObject({ expansion: z.string().min(1), meaning: z.string().min(1) });

/** `term` is unique and case-sensitive. An acronym such as STP has several senses. */
export const glossaryEntrySchema = z.strictObject({
  term: z.string().min(1),
  senses: z.array(senseSchema).min(1),
});

export type GlossaryEntry = z.infer<typeof glossaryEntrySchema>;
