import glossaryJson from '../../content/glossary.json';
import type { GlossaryEntry } from '../domain/content/glossary';

export const glossaryEntries: readonly GlossaryEntry[] = glossaryJson;
