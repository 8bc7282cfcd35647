import { z } from 'zod';
import { exhibitSchema } from './exhibit';

const optionSchema = z.strictObject({
  id: z.string().min(1),
  text: z.string().min(1),
  rationale: z.string().min(1),
});

export const questionSchema = z.strictObject({
  id: z.string().min(1),
  objectiveId: z.string(),
  topic: z.string(),
  concepts: z.array(z.string()).min(1).max(3),
  type: z.enum(['single', 'multi']),
  difficulty: z.literal([1, 2, 3]),
  scenario: z.string().min(1),
  exhibit: exhibitSchema.optional(),
  prompt: z.string().min(1),
  options: z.array(optionSchema).min(4).max(6),
  correctIds: z.array(z.string()).min(1),
  selectCount: z.int().min(1),
  explanation: z.string().min(1),
});

export type Question = z.infer<typeof questionSchema>;
export type QuestionOption = z.infer<typeof optionSchema>;

export function isHardQuestion(question: Question): boolean {
  return question.difficulty === 3;
}
