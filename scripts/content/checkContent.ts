import { checkPbqTasks } from './checkPbqTasks';
import { checkPorts } from './checkPorts';
import { checkBlueprint, checkQuestions } from './checkQuestions';
import { checkGlossary, checkNotes, checkSheets } from './checkReference';

const CHECKS = {
  blueprint: checkBlueprint,
  ports: checkPorts,
  questions: checkQuestions,
  pbqTasks: checkPbqTasks,
  notes: checkNotes,
  sheets: checkSheets,
  glossary: checkGlossary,
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  const violations = runCheck();
  for (const { file, id, rule, message } of violations) {
    console.error(`${file}: ${id}: ${rule}: ${message}`);
  }
  console.log(`${name}: ${violations.length} violations`);
  if (violations.length > 0) process.exitCode = 1;
}
