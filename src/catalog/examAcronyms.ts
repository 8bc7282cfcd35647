import acronymsJson from '../../content/acronyms.json';
import { glossaryEntries } from './glossary';

const examTerms = new Set(acronymsJson);

/** The glossary entries of the acronyms that the exam objectives list. */
export const examAcronymEntries = glossaryEntries.filter(({ term }) => examTerms.has(term));
