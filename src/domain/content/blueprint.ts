import { z } from 'zod';

/** Topic names are unique across the blueprint. */
const topicSchema = z.strictObject({ name: z.string(), concepts: z.array(z.string()).min(1) });

const objectiveSchema = z.strictObject({
  id: z.string().regex(/^\d+\.\d+$/),
  title: z.string(),
  topics: z.array(topicSchema).min(1),
});

const domainSchema = z.strictObject({
  id: z.string(),
  name: z.string(),
  shortName: z.string(),
  /** A key of the icon table in `components/domainAppearance.ts`. */
  icon: z.string(),
  weightPercent: z.int().positive(),
  objectives: z.array(objectiveSchema).min(1),
});

export const blueprintSchema = z.strictObject({
  examCode: z.string(),
  domains: z.array(domainSchema).min(1),
});

export type Blueprint = z.infer<typeof blueprintSchema>;
export type Domain = z.infer<typeof domainSchema>;
export type Objective = z.infer<typeof objectiveSchema>;

/** An objective id is `<domainId>.<number>`. */
export function getDomainId(objectiveId: string): string {
  return objectiveId.slice(0, objectiveId.indexOf('.'));
}
