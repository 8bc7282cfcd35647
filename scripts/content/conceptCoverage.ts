import { tokenizeContent, tokenizeQuery } from '../../src/domain/reference/searchTerms';

/** Maps a blueprint concept to its note's wording, where the two differ by more than inflection. */
const PARAPHRASES: Record<string, string> = {
  'Fibre Channel (FC) transceiver': 'Fibre Channel transceivers',
  'IPv4 exhaustion mitigation': 'slowed their exhaustion',
  'Interface speed': "port's bit rate",
  'Wireless regulatory impact': 'permitted channels and transmit power',
  'OS management': 'Operating system management',
  'Request process tracking': 'Request tracking',
  'DR validation test': 'validation test',
  'Problem identification': 'identify the problem',
  'User questioning': 'Question users',
  'Symptom identification': 'Identify symptoms',
  'Recent change check': 'whether anything changed',
  'Separate handling of multiple problems': 'multiple problems individually',
  'Next steps after confirmed theory': 'confirmed, determine the next steps',
  'Solution implementation': 'Implement the solution',
  'Wireless interference': 'Interference from other devices',
  'Wireless signal degradation or loss': 'Signal degradation',
  'Insufficient wireless coverage': 'Insufficient coverage',
};

function getStem(word: string): string {
  return word.replace(/(?<=..)s$/, '').replace(/(?<=...)(?:ing|ed|ion|ie|y|e)$/, '');
}

/** True if `text` has every word of `concept` in some inflection, or its listed paraphrase. */
export function isConceptCovered(concept: string, text: string): boolean {
  const paraphrase = PARAPHRASES[concept];
  if (paraphrase && text.toLowerCase().includes(paraphrase.toLowerCase())) return true;
  const stems = new Set(tokenizeContent(text).map(getStem));
  return tokenizeQuery(concept).every((word) => stems.has(getStem(word)));
}
